import { ADDRESS_LABELS, defineForeignAddressPieces } from './address-inputs';
import { BIRTH_DATE, FOREIGN_TIN, FULL_NAME, NO, SIGNER_NAME, YES } from './common-text';

const PAGE = 'topmostSubform[0].Page1[0]';
const YES_NO_OPTIONS = [
  { value: 'yes', label: YES },
  { value: 'no', label: NO },
];

function defineAddress({ fields, ...address }) {
  const { street, city, province, postalCode, country } = defineForeignAddressPieces(address);
  return [
    { ...street, field: fields.street },
    {
      key: `${address.keyPrefix}_cityLine`,
      type: 'join',
      label: ADDRESS_LABELS.foreignCityLine,
      detailKey: 'cityStateZip',
      field: fields.city,
      parts: [city, province, postalCode],
    },
    { ...country, field: fields.country },
  ];
}

export const FORM_W_8BEN = {
  ineligibleFiler: 'usCitizen',
  questions: [
    {
      id: 'eligibility',
      section: { en: 'Before you start', es: 'Antes de empezar' },
      title: { en: 'Who is being paid?', es: '¿Quién recibe el pago?' },
      help: {
        en: 'This form is not for work done inside the US, for income of a US business, or for an intermediary.',
        es: 'Este formulario no es para trabajo hecho dentro de EE. UU., para ingresos de un negocio en EE. UU. ni para intermediarios.',
      },
      inputs: [
        {
          key: 'payeeType',
          type: 'choice',
          label: { en: 'Who is paid', es: 'Quién recibe el pago' },
          isRequired: true,
          options: [
            {
              value: 'foreignIndividual',
              label: {
                en: 'An individual who is not a US citizen or tax resident',
                es: 'Una persona que no es ciudadana ni residente fiscal de EE. UU.',
              },
            },
            {
              value: 'usPerson',
              label: {
                en: 'A US citizen or tax resident',
                es: 'Un ciudadano o residente fiscal de EE. UU.',
              },
              description: {
                en: 'A green card or enough days in the US can make you a tax resident',
                es: 'Puedes ser residente fiscal por tener green card o por tus días en EE. UU.',
              },
              isDisqualifying: true,
              warning: {
                en: 'US persons use Form W-9, which is in Tax forms.',
                es: 'Las personas de EE. UU. usan el W-9, que está en Formularios de impuestos.',
              },
            },
            {
              value: 'entity',
              label: {
                en: 'A foreign business or other entity',
                es: 'Un negocio u otra entidad del extranjero',
              },
              isDisqualifying: true,
              warning: {
                en: 'Entities use Form W-8BEN-E, which is in Tax forms.',
                es: 'Las entidades usan el W-8BEN-E, que está en Formularios de impuestos.',
              },
            },
          ],
        },
      ],
    },
    {
      id: 'name',
      line: '1–2',
      title: {
        en: 'What is your name and citizenship?',
        es: '¿Cuál es tu nombre y tu ciudadanía?',
      },
      help: {
        en: 'With two citizenships, give the country where you are both a citizen and a resident.',
        es: 'Si tienes dos ciudadanías, pon el país del que eres ciudadano y residente a la vez.',
      },
      inputs: [
        {
          key: 'name',
          type: 'text',
          label: FULL_NAME,
          isRequired: true,
          identifiesFiler: true,
          detailKey: 'name',
          field: `${PAGE}.f_1[0]`,
        },
        {
          key: 'citizenship',
          type: 'text',
          label: { en: 'Country of citizenship', es: 'País de ciudadanía, en inglés' },
          isRequired: true,
          detailKey: 'citizenship',
          field: `${PAGE}.f_2[0]`,
        },
      ],
    },
    {
      id: 'residence',
      line: '3',
      labelPrefix: { en: 'Residence', es: 'Residencia' },
      title: { en: 'Where do you live permanently?', es: '¿Dónde vives de forma permanente?' },
      help: {
        en: 'Give your address in the country where you are a tax resident. Do not use a P.O. box or an in-care-of address.',
        es: 'Pon tu dirección en el país donde eres residente fiscal. No uses un apartado postal ni una dirección a cargo de otra persona.',
      },
      inputs: defineAddress({
        keyPrefix: 'residence',
        isOwn: true,
        fields: { street: `${PAGE}.f_3[0]`, city: `${PAGE}.f_4[0]`, country: `${PAGE}.f_5[0]` },
      }),
    },
    {
      id: 'hasMailingAddress',
      line: '4',
      title: {
        en: 'Do you get mail at another address?',
        es: '¿Recibes el correo en otra dirección?',
      },
      help: {
        en: 'The form asks for it only if it is different.',
        es: 'El formulario solo la pide si es distinta.',
      },
      inputs: [
        {
          key: 'hasMailingAddress',
          type: 'choice',
          label: { en: 'Other mailing address', es: 'Otra dirección postal' },
          isRequired: true,
          options: YES_NO_OPTIONS,
        },
      ],
    },
    {
      id: 'mailingAddress',
      line: '4',
      when: { hasMailingAddress: 'yes' },
      labelPrefix: { en: 'Mailing address', es: 'Dirección postal' },
      title: { en: 'What is your mailing address?', es: '¿Cuál es tu dirección postal?' },
      help: { en: 'This one can be a P.O. box.', es: 'Esta sí puede ser un apartado postal.' },
      inputs: defineAddress({
        keyPrefix: 'mailing',
        fields: { street: `${PAGE}.f_6[0]`, city: `${PAGE}.f_7[0]`, country: `${PAGE}.f_8[0]` },
      }),
    },
    {
      id: 'tins',
      line: '5–6b',
      title: { en: 'What are your tax numbers?', es: '¿Cuáles son tus números de contribuyente?' },
      help: {
        en: 'Most payers need the number that your own country gave you. Add a US number if you have one.',
        es: 'Casi siempre te pedirán el número que te dio tu país. Agrega el de EE. UU. si lo tienes.',
      },
      inputs: [
        {
          key: 'isForeignTinNotRequired',
          type: 'checkbox',
          label: {
            en: 'I am not legally required to have a foreign tax ID',
            es: 'La ley no me exige tener un número tributario extranjero',
          },
          field: `${PAGE}.c1_01[0]`,
          onState: '1',
        },
        {
          key: 'foreignTin',
          type: 'foreignTin',
          label: FOREIGN_TIN,
          detailKey: 'foreignTin',
          when: { isForeignTinNotRequired: false },
          field: `${PAGE}.f_10[0]`,
        },
        {
          key: 'ssn',
          type: 'ssn',
          label: { en: 'US SSN or ITIN', es: 'SSN o ITIN de EE. UU.' },
          detailKey: 'ssn',
          field: `${PAGE}.f_9[0]`,
        },
      ],
    },
    {
      id: 'birthDate',
      line: '7–8',
      title: { en: 'When were you born?', es: '¿Cuándo naciste?' },
      help: {
        en: 'A US financial institution needs this date. Add a reference number if the payer gave you one.',
        es: 'Las instituciones financieras de EE. UU. necesitan esta fecha. Agrega un número de referencia si te dieron uno.',
      },
      inputs: [
        {
          key: 'birthDate',
          type: 'date',
          label: BIRTH_DATE,
          detailKey: 'birthDate',
          field: `${PAGE}.f_12[0]`,
        },
        {
          key: 'referenceNumbers',
          type: 'text',
          label: { en: 'Reference numbers', es: 'Números de referencia' },
          field: `${PAGE}.f_11[0]`,
        },
      ],
    },
    {
      id: 'treaty',
      line: '9',
      title: {
        en: 'Do you claim a tax treaty benefit?',
        es: '¿Reclamas un beneficio de un tratado tributario?',
      },
      help: {
        en: 'A treaty between the US and the country where you live can lower the tax withheld. Inkfield cannot tell whether one applies.',
        es: 'Un tratado entre EE. UU. y el país donde vives puede reducir la retención. Inkfield no puede decirte si te corresponde.',
      },
      inputs: [
        {
          key: 'claimsTreaty',
          type: 'choice',
          label: { en: 'Treaty benefit', es: 'Beneficio de un tratado' },
          isRequired: true,
          options: YES_NO_OPTIONS,
        },
        {
          key: 'treatyCountry',
          type: 'text',
          label: { en: 'Treaty country of residence', es: 'País de residencia según el tratado' },
          isRequired: true,
          when: { claimsTreaty: 'yes' },
          field: `${PAGE}.f_13[0]`,
        },
      ],
    },
    {
      id: 'specialRate',
      line: '10',
      when: { claimsTreaty: 'yes' },
      title: { en: 'Do you claim a special rate?', es: '¿Reclamas una tasa especial?' },
      help: {
        en: 'Take these from the treaty or your tax adviser. Leave them empty if the benefit has no extra conditions.',
        es: 'Consulta el tratado o a tu asesor, y escribe en inglés. Déjalos vacíos si el beneficio no tiene condiciones adicionales.',
      },
      inputs: [
        {
          key: 'treatyArticle',
          type: 'text',
          label: { en: 'Treaty article and paragraph', es: 'Artículo y párrafo del tratado' },
          field: `${PAGE}.f_14[0]`,
        },
        {
          key: 'treatyRate',
          type: 'percent',
          label: { en: 'Withholding rate, in percent', es: 'Tasa de retención, en porcentaje' },
          field: `${PAGE}.f_15[0]`,
        },
        {
          key: 'incomeType',
          type: 'text',
          label: { en: 'Type of income', es: 'Tipo de ingreso' },
          field: `${PAGE}.f_16[0]`,
        },
        {
          key: 'treatyConditions',
          type: 'text',
          label: { en: 'Conditions that you meet', es: 'Condiciones que cumples' },
          lines: [`${PAGE}.f_17[0]`, `${PAGE}.f_18[0]`],
        },
      ],
    },
    {
      id: 'signer',
      section: { en: 'Part III', es: 'Parte III' },
      title: { en: 'Who will sign?', es: '¿Quién va a firmar?' },
      help: {
        en: 'Someone else may sign only with legal authority to do so.',
        es: 'Otra persona solo puede firmar si tiene autoridad legal para hacerlo.',
      },
      inputs: [
        {
          key: 'signerName',
          type: 'text',
          label: SIGNER_NAME,
          isRequired: true,
          defaultKey: 'name',
          detailKey: 'name',
          field: `${PAGE}.f_21[0]`,
        },
        {
          key: 'signsForOwner',
          type: 'checkbox',
          label: {
            en: 'I sign for the person on line 1, and have the capacity to',
            es: 'Firmo por la persona de la línea 1 y tengo capacidad para hacerlo',
          },
          field: `${PAGE}.c1_02[0]`,
          onState: '1',
        },
      ],
    },
  ],
  otherFields: [
    {
      field: `${PAGE}.Date[0]`,
      label: { en: 'Date signed (MM-DD-YYYY)', es: 'Fecha de firma (MM-DD-AAAA)' },
      isDate: true,
    },
  ],
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 0,
      rect: { x: 108, y: 697, width: 317, height: 23 },
      dateFieldName: `${PAGE}.Date[0]`,
    },
  ],
  statementPosition: { pageIndex: 0, x: 434, y: 735 },
};
