import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Divider } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { VStack } from '@/components/Stack';
import { useFormatter } from '@/hooks/useFormatter';

import { EMPTY_STONE, MAX_STONE_ROWS, suggestStoneWeight } from './itemForm';
import type { ItemForm } from './useItemForm';

function StoneWeightSuggestion({ form }: { form: ItemForm }): ReactElement | null {
  const formatter = useFormatter();
  const [stones, stoneWt] = useWatch({ control: form.control, name: ['stones', 'stoneWt'] });
  const grams = suggestStoneWeight({ stones, stoneWt }, formatter);
  if (grams === null) return null;
  return (
    <Banner
      tone="accent"
      icon={Scale}
      message={`These stones weigh ${formatter.formatWeight(grams)}`}
      note="Use"
      onPress={() =>
        form.setValue('stoneWt', formatter.formatInput(grams), {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}

export function StoneFields({ form }: { form: ItemForm }): ReactElement {
  const { control } = form;
  const { currencySymbol } = useFormatter();
  const { fields, append, remove } = useFieldArray({ control, name: 'stones' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <VStack key={id}>
          <Divider />
          <TextField
            control={control}
            name={`stones.${index}.type`}
            label={`Stone ${index + 1}`}
            kind="name"
            placeholder="e.g. Diamond"
            accessory={
              <IconButton
                icon={Trash}
                label={`Remove stone ${index + 1}`}
                variant="plain"
                color="muted"
                onPress={() => remove(index)}
              />
            }
          />
          <FieldRow>
            <TextField
              control={control}
              name={`stones.${index}.carat`}
              label="Total carats"
              kind="decimal"
              unit="ct"
            />
            <TextField
              control={control}
              name={`stones.${index}.count`}
              label="Count"
              kind="integer"
            />
          </FieldRow>
          <TextField
            control={control}
            name={`stones.${index}.value`}
            label="Total value"
            kind="decimal"
            unit={currencySymbol}
          />
        </VStack>
      ))}
      <StoneWeightSuggestion form={form} />
      {fields.length < MAX_STONE_ROWS && (
        <Button variant="link" icon={Plus} label="Add stone" onPress={() => append(EMPTY_STONE)} />
      )}
    </>
  );
}
