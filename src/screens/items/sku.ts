/** Crockford's base 32, which leaves out the letters that are misread on a tag. */
const SKU_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SKU_BODY_LENGTH = 8;
/** The last 10 hex digits of a version 4 UUID are 40 random bits: 8 characters of base 32. */
const RANDOM_HEX_LENGTH = 10;
const FALLBACK_PREFIX = 'PC';

const PREFIX_BY_CATEGORY = new Map([
  ['rings', 'RG'],
  ['earrings', 'ER'],
  ['necklaces', 'NK'],
  ['bangles', 'BG'],
  ['pendants', 'PD'],
  ['anklets', 'AK'],
  ['coins', 'CN'],
]);

function getSkuPrefix(category: string): string {
  const letters = category.toLowerCase().replace(/[^a-z]/g, '');
  const initials = letters.length >= 2 ? letters.slice(0, 2).toUpperCase() : FALLBACK_PREFIX;
  return PREFIX_BY_CATEGORY.get(letters) ?? initials;
}

/** "RG-7K3M9QXA". It comes from the item's random id, since offline clients share no counter. */
export function deriveSku(category: string, itemId: string): string {
  const body = parseInt(itemId.slice(-RANDOM_HEX_LENGTH), 16)
    .toString(32)
    .padStart(SKU_BODY_LENGTH, '0')
    .replace(/./g, (digit) => SKU_ALPHABET.charAt(parseInt(digit, 32)));
  return `${getSkuPrefix(category)}-${body}`;
}
