const WORDS = { autoCapitalize: 'words', autoCorrect: false };
// Keeps a value out of the keyboard's dictionary and the system's autofill.
const PRIVATE = { autoComplete: 'off', autoCorrect: false, importantForAutofill: 'no' };

/** The keyboard and autofill hint of each kind of input, as TextInput props. */
export const INPUT_PROPS = {
  text: WORDS,
  pageText: PRIVATE,
  name: { ...WORDS, autoComplete: 'name' },
  businessName: { ...WORDS, textContentType: 'organizationName' },
  address1: { ...WORDS, autoComplete: 'street-address', textContentType: 'streetAddressLine1' },
  address2: { ...WORDS, textContentType: 'streetAddressLine2' },
  city: { ...WORDS, autoComplete: 'postal-address-locality', textContentType: 'addressCity' },
  state: { ...WORDS, autoComplete: 'postal-address-region', textContentType: 'addressState' },
  zip: { inputMode: 'numeric', autoComplete: 'postal-code' },
  postalCode: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'postal-code' },
  country: { ...WORDS, autoComplete: 'country' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  ssn: { ...PRIVATE, inputMode: 'numeric' },
  ein: { ...PRIVATE, inputMode: 'numeric' },
  foreignTin: { ...PRIVATE, autoCapitalize: 'characters' },
  date: { ...PRIVATE, keyboardType: 'numbers-and-punctuation' },
};
