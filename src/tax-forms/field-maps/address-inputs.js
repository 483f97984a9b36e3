// The ways in which the forms print an address. Input keys start with keyPrefix, and isOwn
// connects the address to My details.
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

const FOREIGN_PIECE_NAMES = ['street', 'city', 'province', 'postalCode', 'country'];

export const ADDRESS_LABELS = {
  address: { en: 'Address', es: 'Dirección' },
  street: { en: 'Street address', es: 'Calle y número' },
  cityLine: { en: 'City, state and ZIP code', es: 'Ciudad, estado y código postal' },
  foreignCityLine: {
    en: 'City, province and postal code',
    es: 'Ciudad, provincia y código postal',
  },
  city: { en: 'City', es: 'Ciudad' },
  state: { en: 'State', es: 'Estado' },
  zip: { en: 'ZIP code', es: 'Código postal (ZIP)' },
  province: { en: 'State or province', es: 'Estado o provincia' },
  postalCode: { en: 'Postal code', es: 'Código postal' },
  country: { en: 'Country', es: 'País, en inglés' },
  isForeign: { en: 'The address is outside the US', es: 'La dirección está fuera de EE. UU.' },
};

/** Returns one input for each piece of a US or foreign address. */
function defineAddressPieces({ keyPrefix, isOwn = false }) {
  const definePiece = (name, properties) => ({
    key: `${keyPrefix}_${name}`,
    type: 'text',
    label: ADDRESS_LABELS[name],
    detailKey: isOwn ? name : undefined,
    ...properties,
  });
  const domestic = { [`${keyPrefix}_isForeign`]: false };
  const foreign = { [`${keyPrefix}_isForeign`]: true };
  return {
    isForeign: definePiece('isForeign', { type: 'checkbox' }),
    street: definePiece('street', { isRequired: true }),
    city: definePiece('city', { isRequired: true }),
    state: definePiece('state', { type: 'state', isRequired: true, when: domestic }),
    zip: definePiece('zip', { type: 'zip', isRequired: true, separator: ' ', when: domestic }),
    province: definePiece('province', { when: foreign }),
    postalCode: definePiece('postalCode', { separator: ' ', when: foreign }),
    country: definePiece('country', { isRequired: true, when: foreign }),
  };
}

/** The same for an address that always has a country and never a ZIP code. */
export function defineForeignAddressPieces(address) {
  const pieces = pick(defineAddressPieces(address), FOREIGN_PIECE_NAMES);
  return mapValues(pieces, piece => ({ ...piece, when: undefined, isForeignOnly: true }));
}

/** The street in one field and everything else in a second. */
export function defineTwoLineAddress({ streetField, cityField, ...address }) {
  const { isForeign, street, ...cityLinePieces } = defineAddressPieces(address);
  return [
    isForeign,
    { ...street, field: streetField },
    {
      key: `${address.keyPrefix}_cityLine`,
      type: 'join',
      label: ADDRESS_LABELS.cityLine,
      detailKey: address.isOwn ? 'cityStateZip' : undefined,
      field: cityField,
      parts: Object.values(cityLinePieces),
    },
  ];
}

/** The parts of a join that holds a whole address, on two lines. */
export function defineAddressParts(address) {
  const { isForeign, street, city, ...otherPieces } = defineAddressPieces(address);
  return [
    isForeign,
    { ...street, separator: '\n' },
    { ...city, separator: '\n' },
    ...Object.values(otherPieces),
  ];
}

/** One field for the address, and three more that only a foreign address uses. */
export function defineAddressWithForeignFields({ fields, ...address }) {
  const { isForeign, street, city, state, zip, province, postalCode, country } =
    defineAddressPieces(address);
  return [
    isForeign,
    {
      key: `${address.keyPrefix}_address`,
      type: 'join',
      label: ADDRESS_LABELS.address,
      detailKey: 'fullAddress',
      field: fields.address,
      parts: [street, city, state, zip],
    },
    { ...country, field: fields.country },
    { ...province, field: fields.province },
    { ...postalCode, field: fields.postalCode },
  ];
}
