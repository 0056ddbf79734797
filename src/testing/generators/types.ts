import type { Replica } from '@/domain/replica';
import type { MutationType, PayloadByType } from '@/domain/types';

import type { Random } from '../random';

export interface GeneratorContext {
  random: Random;
  replica: Replica;
  nowMs: number;
}

/** A generator returns a well-formed payload, or throws a `RuleError` if no row suits it. */
export type Generators = {
  [Type in MutationType]?: (context: GeneratorContext) => PayloadByType[Type];
};
