import { defineAddressParts } from './address-inputs';
import {
  CONTACT_WORDING,
  defineContactInputs,
  IS_BUSINESS,
  IS_INDIVIDUAL,
  PERIODS,
  PLAN_NUMBER,
  SERVICE_PROVIDER_ACCESS,
  SIGNER_WORDING,
  SPECIFIC_USE,
  TAX_FORM_NUMBER,
  TAXPAYER_NAME_PARTS,
  TAXPAYER_TYPE_QUESTION,
  TAXPAYER_WORDING,
  TIN_WORDING,
} from './authorization-questions';
import { DAYTIME_PHONE, EIN, FULL_NAME, SIGNER_NAME, SIGNER_TITLE, SSN } from './common-text';
import { defineRepeatingGroup } from './repeating-group';

const PAGE = 'topmostSubform[0].Page1[0]';
const TABLE = `${PAGE}.Table_Line3[0]`;

const DESIGNEE_ROWS = [
  {
    nameAndAddress: `${PAGE}.f1_10[0]`,
    cafNumber: `${PAGE}.f1_11[0]`,
    ptin: `${PAGE}.f1_12[0]`,
    phone: `${PAGE}.f1_13[0]`,
    fax: `${PAGE}.f1_14[0]`,
    notices: `${PAGE}.c1_2[0]`,
    newAddress: `${PAGE}.c1_3[0]`,
    newPhone: `${PAGE}.c1_4[0]`,
    newFax: `${PAGE}.c1_5[0]`,
  },
  {
    nameAndAddress: `${PAGE}.f1_15[0]`,
    cafNumber: `${PAGE}.f1_16[0]`,
    ptin: `${PAGE}.f1_17[0]`,
    phone: `${PAGE}.f1_18[0]`,
    fax: `${PAGE}.f1_19[0]`,
    notices: `${PAGE}.c1_6[0]`,
    newAddress: `${PAGE}.c1_7[0]`,
    newPhone: `${PAGE}.c1_8[0]`,
    newFax: `${PAGE}.c1_9[0]`,
  },
];

const MATTER_ROWS = [
  {
    taxType: `${TABLE}.BodyRow1[0].f1_20[0]`,
    formNumber: `${TABLE}.BodyRow1[0].f1_21[0]`,
    periods: `${TABLE}.BodyRow1[0].f1_22[0]`,
    specifics: `${TABLE}.BodyRow1[0].f1_23[0]`,
  },
  {
    taxType: `${TABLE}.BodyRow2[0].f1_24[0]`,
    formNumber: `${TABLE}.BodyRow2[0].f1_25[0]`,
    periods: `${TABLE}.BodyRow2[0].f1_26[0]`,
    specifics: `${TABLE}.BodyRow2[0].f1_27[0]`,
  },
  {
    taxType: `${TABLE}.BodyRow3[0].f1_28[0]`,
    formNumber: `${TABLE}.BodyRow3[0].f1_29[0]`,
    periods: `${TABLE}.BodyRow3[0].f1_30[0]`,
    specifics: `${TABLE}.BodyRow3[0].f1_31[0]`,
  },
];

export const FORM_8821 = {
  questions: [
    TAXPAYER_TYPE_QUESTION,
    {
      id: 'taxpayer',
      line: '1',
      describesFiler: true,
      ...TAXPAYER_WORDING,
      inputs: [
        {
          key: 'taxpayer',
          type: 'join',
          label: { en: 'Taxpayer’s name and address', es: 'Nombre y dirección del contribuyente' },
          identifiesFiler: true,
          field: `${PAGE}.f1_6[0]`,
          parts: [
            ...TAXPAYER_NAME_PARTS,
            ...defineAddressParts({ keyPrefix: 'taxpayer', isOwn: true }),
          ],
        },
      ],
    },
    {
      id: 'tin',
      line: '1',
      describesFiler: true,
      ...TIN_WORDING,
      inputs: [
        {
          key: 'tins',
          type: 'join',
          label: { en: 'Taxpayer ID numbers', es: 'Números de contribuyente' },
          containsTin: true,
          field: `${PAGE}.f1_7[0]`,
          parts: [
            {
              key: 'ssn',
              type: 'ssn',
              label: SSN,
              isRequired: true,
              detailKey: 'ssn',
              when: IS_INDIVIDUAL,
            },
            {
              key: 'proprietorEin',
              type: 'ein',
              label: { en: 'EIN of a sole proprietor', es: 'EIN del dueño único' },
              when: IS_INDIVIDUAL,
            },
            {
              key: 'ein',
              type: 'ein',
              label: EIN,
              isRequired: true,
              detailKey: 'ein',
              when: IS_BUSINESS,
            },
          ],
        },
        {
          key: 'phone',
          type: 'phone',
          label: DAYTIME_PHONE,
          detailKey: 'phone',
          field: `${PAGE}.f1_8[0]`,
        },
        { key: 'planNumber', type: 'text', label: PLAN_NUMBER, field: `${PAGE}.f1_9[0]` },
      ],
    },
    ...defineRepeatingGroup({
      name: 'designee',
      label: { en: 'Designee', es: 'Persona designada' },
      addLabel: { en: 'Add a second designee', es: 'Agregar a una segunda persona' },
      rows: DESIGNEE_ROWS,
      defineQuestions: (fields, keyPrefix) => [
        {
          id: 'designee',
          line: '2',
          title: { en: 'Who may see the records?', es: '¿Quién puede ver los registros?' },
          help: {
            en: 'A person or a firm. They can see the information, but cannot act for you.',
            es: 'Una persona o una firma. Podrá ver la información, pero no actuar por ti.',
          },
          inputs: [
            {
              key: keyPrefix,
              type: 'join',
              label: { en: 'Name and address', es: 'Nombre y dirección' },
              field: fields.nameAndAddress,
              parts: [
                { key: `${keyPrefix}_name`, type: 'text', label: FULL_NAME, isRequired: true },
                ...defineAddressParts({ keyPrefix }),
              ],
            },
          ],
        },
        {
          id: 'designeeContact',
          line: '2',
          ...CONTACT_WORDING,
          inputs: defineContactInputs(keyPrefix, fields),
        },
      ],
    }),
    {
      id: 'moreDesignees',
      line: '2',
      when: { designee2_isAdded: true },
      title: {
        en: 'Are there more than two designees?',
        es: '¿Hay más de dos personas designadas?',
      },
      help: {
        en: 'The form has room for two. Any others go on a list that you attach.',
        es: 'En el formulario caben dos. Las demás van en una lista adjunta.',
      },
      inputs: [
        {
          key: 'hasDesigneeList',
          type: 'checkbox',
          label: {
            en: 'A list of more designees is attached',
            es: 'Adjunto una lista de más personas designadas',
          },
          field: `${PAGE}.c1_1[0]`,
          onState: '1',
        },
      ],
    },
    ...defineRepeatingGroup({
      name: 'matter',
      label: { en: 'Row', es: 'Fila' },
      addLabel: { en: 'Add another type of tax', es: 'Agregar otro tipo de impuesto' },
      rows: MATTER_ROWS,
      defineQuestions: (fields, keyPrefix) => [
        {
          id: 'matter',
          line: '3',
          title: { en: 'Which records may they see?', es: '¿Qué registros puede ver?' },
          help: {
            en: 'Name the tax and list the years. The IRS returns a form that says “All years”.',
            es: 'Escribe el impuesto en inglés y enumera los años. El IRS devuelve el formulario si dice “todos los años”.',
          },
          inputs: [
            {
              key: `${keyPrefix}_taxType`,
              type: 'text',
              label: { en: 'Type of tax', es: 'Tipo de impuesto' },
              example: 'Income',
              isRequired: true,
              field: fields.taxType,
            },
            {
              key: `${keyPrefix}_formNumber`,
              type: 'text',
              label: TAX_FORM_NUMBER,
              example: '1040',
              field: fields.formNumber,
            },
            {
              key: `${keyPrefix}_periods`,
              type: 'periods',
              label: PERIODS,
              example: '2023-2025',
              isRequired: true,
              field: fields.periods,
            },
            {
              key: `${keyPrefix}_specifics`,
              type: 'text',
              label: { en: 'Specific tax matters', es: 'Asuntos tributarios específicos' },
              field: fields.specifics,
            },
          ],
        },
      ],
    }),
    {
      id: 'specialUses',
      line: '3–4',
      title: { en: 'Does either of these apply?', es: '¿Aplica alguna de estas opciones?' },
      help: {
        en: 'Your designee can tell you. An income check for a loan is a specific use.',
        es: 'La persona designada puede decírtelo. Verificar ingresos para un préstamo es un uso específico.',
      },
      inputs: [
        {
          key: 'allowsServiceProvider',
          type: 'checkbox',
          label: SERVICE_PROVIDER_ACCESS,
          field: `${PAGE}.c1_10[0]`,
          onState: '1',
        },
        {
          key: 'isSpecificUse',
          type: 'checkbox',
          label: SPECIFIC_USE,
          field: `${PAGE}.c1_11[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'retention',
      line: '5',
      when: { isSpecificUse: false },
      title: {
        en: 'Should earlier authorizations stay?',
        es: '¿Quieres conservar autorizaciones anteriores?',
      },
      help: {
        en: 'This form cancels every earlier one unless you check this and attach a copy of each that you keep.',
        es: 'Este formulario cancela todas las anteriores, salvo que marques esto y adjuntes una copia de cada una que conserves.',
      },
      inputs: [
        {
          key: 'retainsEarlier',
          type: 'checkbox',
          label: { en: 'Keep earlier authorizations', es: 'Conservar autorizaciones anteriores' },
          field: `${PAGE}.c1_12[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'signer',
      line: '6',
      ...SIGNER_WORDING,
      inputs: [
        {
          key: 'signerName',
          type: 'text',
          label: SIGNER_NAME,
          isRequired: true,
          defaultKey: 'name',
          detailKey: 'name',
          field: `${PAGE}.f1_32[0]`,
        },
        {
          key: 'signerTitle',
          type: 'text',
          label: SIGNER_TITLE,
          requiredWhen: IS_BUSINESS,
          field: `${PAGE}.f1_33[0]`,
        },
      ],
    },
  ],
  otherFields: [],
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 0,
      rect: { x: 58, y: 637, width: 370, height: 23 },
      dateRect: { x: 436, y: 645, width: 118, height: 15 },
    },
  ],
};
