// The questions that Forms 8821 and 2848 share.
import { BUSINESS_NAME, FAX, FULL_NAME, PHONE } from './common-text';

export const IS_INDIVIDUAL = { taxpayerType: 'individual' };
export const IS_BUSINESS = { taxpayerType: 'business' };

export const TAXPAYER_TYPE_QUESTION = {
  id: 'taxpayerType',
  line: '1',
  title: { en: 'Whose taxes is this about?', es: '¿De quién son los impuestos?' },
  help: {
    en: 'Each taxpayer needs a separate form, even spouses who file together.',
    es: 'Cada contribuyente necesita su propio formulario, incluso los cónyuges que declaran juntos.',
  },
  inputs: [
    {
      key: 'taxpayerType',
      type: 'choice',
      label: { en: 'Taxpayer', es: 'Contribuyente' },
      isRequired: true,
      determinesFiler: true,
      assumesFirstOption: true,
      detailKey: 'taxpayerType',
      options: [
        {
          value: 'individual',
          label: { en: 'A person or sole proprietor', es: 'Una persona o un dueño único' },
        },
        {
          value: 'business',
          label: {
            en: 'A company, trust or other entity',
            es: 'Una empresa, un fideicomiso u otra entidad',
          },
        },
      ],
    },
  ],
};

export const TAXPAYER_NAME_PARTS = [
  {
    key: 'name',
    type: 'text',
    label: FULL_NAME,
    isRequired: true,
    detailKey: 'name',
    when: IS_INDIVIDUAL,
  },
  {
    key: 'entityName',
    type: 'text',
    label: BUSINESS_NAME,
    isRequired: true,
    detailKey: 'businessName',
    when: IS_BUSINESS,
  },
];

export const TAXPAYER_WORDING = {
  title: {
    en: 'What is the taxpayer’s name and address?',
    es: '¿Cuál es el nombre y la dirección del contribuyente?',
  },
  help: {
    en: 'Give the taxpayer’s own address, not an adviser’s.',
    es: 'Pon la dirección del contribuyente, no la de su asesor.',
  },
};

export const TIN_WORDING = {
  title: { en: 'What is the taxpayer’s ID?', es: '¿Cuál es su número de contribuyente?' },
  help: {
    en: 'A plan number is only for an employee plan.',
    es: 'El número de plan es solo para un plan de empleados.',
  },
};

export const SIGNER_WORDING = {
  title: { en: 'Who will sign?', es: '¿Quién va a firmar?' },
  help: {
    en: 'Someone who signs for a business or for another person also gives their title.',
    es: 'Quien firma por un negocio o por otra persona pone también su cargo, en inglés.',
  },
};

export const PLAN_NUMBER = { en: 'Plan number', es: 'Número de plan' };
export const TAX_FORM_NUMBER = { en: 'Tax form number', es: 'Número de formulario' };
export const PERIODS = { en: 'Years or periods', es: 'Años o períodos' };
export const SERVICE_PROVIDER_ACCESS = {
  en: 'Access my IRS records through an Intermediate Service Provider',
  es: 'Consultar mis registros del IRS mediante un proveedor de servicios intermediario',
};
export const SPECIFIC_USE = {
  en: 'This is for a specific use that the IRS does not record in its authorization file (CAF)',
  es: 'Es para un uso específico que el IRS no anota en su archivo de autorizaciones (CAF)',
};

/** The numbers and check boxes beside a designee or representative. Not every one has fields.notices. */
export function defineContactInputs(keyPrefix, fields) {
  const defineInput = (name, type, label) => ({
    key: `${keyPrefix}_${name}`,
    type,
    label,
    field: fields[name],
  });
  const defineCheckbox = (name, label) => ({
    ...defineInput(name, 'checkbox', label),
    onState: '1',
  });
  return [
    defineInput('cafNumber', 'text', { en: 'CAF number', es: 'Número CAF' }),
    defineInput('ptin', 'text', { en: 'PTIN', es: 'PTIN' }),
    defineInput('phone', 'phone', PHONE),
    defineInput('fax', 'phone', FAX),
    defineCheckbox('notices', {
      en: 'Send them copies of IRS notices',
      es: 'Enviarle copias de los avisos del IRS',
    }),
    defineCheckbox('newAddress', { en: 'Their address is new', es: 'Su dirección es nueva' }),
    defineCheckbox('newPhone', { en: 'Their phone is new', es: 'Su teléfono es nuevo' }),
    defineCheckbox('newFax', { en: 'Their fax is new', es: 'Su fax es nuevo' }),
  ].filter(input => input.field);
}

export const CONTACT_WORDING = {
  title: { en: 'How does the IRS reach them?', es: '¿Cómo puede contactarle el IRS?' },
  help: {
    en: 'Ask them for these numbers. If they have no CAF number yet, write NONE.',
    es: 'Pídele estos números. Si todavía no tiene número CAF, escribe NONE.',
  },
};
