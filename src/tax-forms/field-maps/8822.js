import { defineAddressWithForeignFields } from './address-inputs';
import { DAYTIME_PHONE, FULL_NAME, SSN } from './common-text';

const PAGE = 'topmostSubform[0].Page1[0]';

const PRIOR_NAMES = { en: 'Prior names', es: 'Nombres anteriores' };

export const FORM_8822 = {
  questions: [
    {
      id: 'returns',
      line: '1–2',
      title: {
        en: 'Which tax returns does the move affect?',
        es: '¿A qué declaraciones afecta la mudanza?',
      },
      help: {
        en: 'Check all that apply. Most people need only the first.',
        es: 'Marca todas las que apliquen. Casi siempre basta la primera.',
      },
      inputs: [
        {
          key: 'affectsIncomeTax',
          type: 'checkbox',
          label: {
            en: 'Individual income tax, such as Form 1040',
            es: 'Impuesto sobre ingresos personales, como el 1040',
          },
          field: `${PAGE}.c1_1[0]`,
          onState: '1',
        },
        {
          key: 'affectsEstateTax',
          type: 'checkbox',
          label: {
            en: 'Gift, estate or generation-skipping tax, such as Form 706 or 709',
            es: 'Impuesto sobre donaciones, herencias o salto de generación, como el 706 o el 709',
          },
          requiredWhen: { affectsIncomeTax: false },
          field: `${PAGE}.c1_3[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'decedent',
      line: '2',
      when: { affectsEstateTax: true },
      labelPrefix: { en: 'Decedent', es: 'Persona fallecida' },
      title: { en: 'Is it for someone who has died?', es: '¿Es por una persona fallecida?' },
      help: {
        en: 'Name them for Form 706 or 706-NA. Otherwise leave these empty.',
        es: 'Pon sus datos si se trata del 706 o el 706-NA. Si no, déjalos vacíos.',
      },
      inputs: [
        { key: 'decedentName', type: 'text', label: FULL_NAME, field: `${PAGE}.f1_1[0]` },
        { key: 'decedentSsn', type: 'ssn', label: SSN, field: `${PAGE}.f1_2[0]` },
      ],
    },
    {
      id: 'name',
      line: '3a–3b, 5a',
      title: { en: 'What is your name and number?', es: '¿Cuál es tu nombre y tu número?' },
      help: {
        en: 'Add a prior name if yours has changed, for example by marriage.',
        es: 'Agrega tu nombre anterior si cambió, por ejemplo al casarte.',
      },
      inputs: [
        {
          key: 'name',
          type: 'text',
          label: FULL_NAME,
          isRequired: true,
          identifiesFiler: true,
          detailKey: 'name',
          field: `${PAGE}.f1_3[0]`,
        },
        {
          key: 'ssn',
          type: 'ssn',
          label: SSN,
          isRequired: true,
          detailKey: 'ssn',
          field: `${PAGE}.f1_4[0]`,
        },
        { key: 'priorNames', type: 'text', label: PRIOR_NAMES, field: `${PAGE}.f1_7[0]` },
      ],
    },
    {
      id: 'jointReturn',
      line: '1',
      title: {
        en: 'Was your last return a joint one?',
        es: '¿Tu última declaración fue conjunta?',
      },
      help: {
        en: 'A spouse who moves with you signs this form too.',
        es: 'Si tu cónyuge se muda contigo, también firma este formulario.',
      },
      inputs: [
        {
          key: 'jointReturn',
          type: 'choice',
          label: { en: 'Last return was joint', es: 'La última declaración fue conjunta' },
          isRequired: true,
          assumesFirstOption: true,
          options: [
            { value: 'no', label: { en: 'No', es: 'No' } },
            {
              value: 'together',
              label: { en: 'Yes, and we are moving together', es: 'Sí, y nos mudamos juntos' },
            },
            {
              value: 'separate',
              label: {
                en: 'Yes, and I now live apart from that spouse',
                es: 'Sí, y ahora vivo aparte de ese cónyuge',
              },
              field: `${PAGE}.c1_2[0]`,
              onState: '1',
            },
          ],
        },
      ],
    },
    {
      id: 'spouse',
      line: '4a–4b, 5b',
      when: { jointReturn: ['together', 'separate'] },
      labelPrefix: { en: 'Spouse', es: 'Cónyuge' },
      title: {
        en: 'What is your spouse’s name and number?',
        es: '¿Cuál es el nombre y el número de tu cónyuge?',
      },
      help: {
        en: 'Write them as they are on your joint return.',
        es: 'Escríbelos como aparecen en su declaración conjunta.',
      },
      inputs: [
        {
          key: 'spouseName',
          type: 'text',
          label: FULL_NAME,
          requiredWhen: { jointReturn: 'together' },
          field: `${PAGE}.f1_5[0]`,
        },
        {
          key: 'spouseSsn',
          type: 'ssn',
          label: SSN,
          requiredWhen: { jointReturn: 'together' },
          field: `${PAGE}.f1_6[0]`,
        },
        { key: 'spousePriorNames', type: 'text', label: PRIOR_NAMES, field: `${PAGE}.f1_8[0]` },
        {
          key: 'hasSpouseOldAddress',
          type: 'checkbox',
          label: {
            en: 'Their old address was different from mine',
            es: 'Su dirección anterior era distinta de la mía',
          },
        },
      ],
    },
    {
      id: 'oldAddress',
      line: '6a',
      labelPrefix: { en: 'Old address', es: 'Dirección anterior' },
      title: { en: 'What was your old address?', es: '¿Cuál era tu dirección anterior?' },
      help: { en: 'The one that the IRS has now.', es: 'La que el IRS tiene ahora.' },
      inputs: defineAddressWithForeignFields({
        keyPrefix: 'old',
        fields: {
          address: `${PAGE}.f1_9[0]`,
          country: `${PAGE}.f1_10[0]`,
          province: `${PAGE}.f1_11[0]`,
          postalCode: `${PAGE}.f1_12[0]`,
        },
      }),
    },
    {
      id: 'spouseOldAddress',
      line: '6b',
      when: { hasSpouseOldAddress: true },
      labelPrefix: { en: 'Spouse’s old address', es: 'Dirección anterior del cónyuge' },
      title: {
        en: 'What was your spouse’s old address?',
        es: '¿Cuál era la dirección anterior de tu cónyuge?',
      },
      help: {
        en: 'The one that the IRS has for them now.',
        es: 'La que el IRS tiene ahora a su nombre.',
      },
      inputs: defineAddressWithForeignFields({
        keyPrefix: 'spouseOld',
        fields: {
          address: `${PAGE}.f1_13[0]`,
          country: `${PAGE}.f1_14[0]`,
          province: `${PAGE}.f1_15[0]`,
          postalCode: `${PAGE}.f1_16[0]`,
        },
      }),
    },
    {
      id: 'newAddress',
      line: '7',
      hasAmbiguousAddress: true,
      labelPrefix: { en: 'New address', es: 'Dirección nueva' },
      title: { en: 'What is your new address?', es: '¿Cuál es tu dirección nueva?' },
      help: {
        en: 'Use a P.O. box only if mail is not delivered to your street.',
        es: 'Usa un apartado postal solo si el correo no llega a tu calle.',
      },
      inputs: defineAddressWithForeignFields({
        keyPrefix: 'new',
        isOwn: true,
        fields: {
          address: `${PAGE}.f1_17[0]`,
          country: `${PAGE}.f1_18[0]`,
          province: `${PAGE}.f1_19[0]`,
          postalCode: `${PAGE}.f1_20[0]`,
        },
      }),
    },
    {
      id: 'contact',
      section: { en: 'Part II', es: 'Parte II' },
      title: { en: 'What number can the IRS call?', es: '¿A qué número puede llamar el IRS?' },
      help: {
        en: 'Add a title only if a representative, executor or administrator signs.',
        es: 'Agrega un cargo solo si firma un representante, albacea o administrador.',
      },
      inputs: [
        {
          key: 'phone',
          type: 'phone',
          label: DAYTIME_PHONE,
          detailKey: 'phone',
          field: `${PAGE}.f1_21[0]`,
        },
        {
          key: 'representativeTitle',
          type: 'text',
          label: { en: 'Title of the representative', es: 'Cargo del representante' },
          field: `${PAGE}.f1_22[0]`,
        },
      ],
    },
  ],
  otherFields: [],
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 0,
      rect: { x: 87, y: 601, width: 184, height: 23 },
      dateRect: { x: 275, y: 611, width: 46, height: 13 },
    },
    {
      signer: 'spouse',
      pageIndex: 0,
      rect: { x: 87, y: 632, width: 184, height: 16 },
      dateRect: { x: 275, y: 635, width: 46, height: 13 },
    },
    {
      signer: 'representative',
      pageIndex: 0,
      rect: { x: 339, y: 601, width: 191, height: 23 },
      dateRect: { x: 534, y: 611, width: 44, height: 13 },
    },
  ],
};
