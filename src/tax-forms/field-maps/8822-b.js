import { defineAddressWithForeignFields } from './address-inputs';
import { ANY_TIN, BUSINESS_NAME, DAYTIME_PHONE, EIN, FULL_NAME, SIGNER_TITLE } from './common-text';

const PAGE = 'topmostSubform[0].Page1[0]';

export const FORM_8822_B = {
  questions: [
    {
      id: 'business',
      line: '4a–4b',
      title: { en: 'Which business is this for?', es: '¿Para qué negocio es?' },
      help: {
        en: 'Give the name and EIN that the IRS has on file.',
        es: 'Pon el nombre y el EIN que el IRS tiene registrados.',
      },
      inputs: [
        {
          key: 'entityName',
          type: 'text',
          label: BUSINESS_NAME,
          isRequired: true,
          identifiesFiler: true,
          detailKey: 'businessName',
          field: `${PAGE}.Line4aReadOrder[0].f1_1[0]`,
        },
        {
          key: 'ein',
          type: 'ein',
          label: EIN,
          isRequired: true,
          detailKey: 'ein',
          field: `${PAGE}.Line4bReadOrder[0].f1_2[0]`,
        },
        {
          key: 'isTaxExempt',
          type: 'checkbox',
          label: {
            en: 'It is a tax-exempt organization',
            es: 'Es una organización exenta de impuestos',
          },
          field: `${PAGE}.c1_1[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'changes',
      line: '3, 5–9',
      title: { en: 'What has changed?', es: '¿Qué cambió?' },
      help: { en: 'Check all that apply.', es: 'Marca todo lo que aplique.' },
      inputs: [
        {
          key: 'changesMailingAddress',
          type: 'checkbox',
          label: { en: 'The mailing address', es: 'La dirección postal' },
        },
        {
          key: 'changesLocation',
          type: 'checkbox',
          label: { en: 'The business location', es: 'La ubicación del negocio' },
          field: `${PAGE}.c1_4[0]`,
          onState: '1',
        },
        {
          key: 'changesResponsibleParty',
          type: 'checkbox',
          label: { en: 'The responsible party', es: 'La parte responsable' },
          requiredWhen: { changesMailingAddress: false, changesLocation: false },
        },
      ],
    },
    {
      id: 'returns',
      line: '1–2',
      title: {
        en: 'Which returns does the change affect?',
        es: '¿A qué declaraciones afecta el cambio?',
      },
      help: {
        en: 'Check all that apply. Most businesses need the first.',
        es: 'Marca todas las que apliquen. Casi todos los negocios necesitan la primera.',
      },
      inputs: [
        {
          key: 'affectsBusinessReturns',
          type: 'checkbox',
          label: {
            en: 'Employment, excise, income and other business returns',
            es: 'De nómina, consumo, ingresos y otras del negocio',
          },
          field: `${PAGE}.c1_2[0]`,
          onState: '1',
        },
        {
          key: 'affectsPlanReturns',
          type: 'checkbox',
          label: {
            en: 'Employee plan returns, such as Form 5500',
            es: 'De planes para empleados, como el 5500',
          },
          requiredWhen: { changesMailingAddress: true, affectsBusinessReturns: false },
          field: `${PAGE}.c1_3[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'oldAddress',
      line: '5',
      when: { changesMailingAddress: true },
      labelPrefix: { en: 'Old mailing address', es: 'Dirección postal anterior' },
      title: {
        en: 'What was the old mailing address?',
        es: '¿Cuál era la dirección postal anterior?',
      },
      help: { en: 'The one that the IRS has now.', es: 'La que el IRS tiene ahora.' },
      inputs: defineAddressWithForeignFields({
        keyPrefix: 'old',
        fields: {
          address: `${PAGE}.f1_3[0]`,
          country: `${PAGE}.f1_4[0]`,
          province: `${PAGE}.f1_5[0]`,
          postalCode: `${PAGE}.f1_6[0]`,
        },
      }),
    },
    {
      id: 'newAddress',
      line: '6',
      when: { changesMailingAddress: true },
      hasAmbiguousAddress: true,
      labelPrefix: { en: 'New mailing address', es: 'Dirección postal nueva' },
      title: { en: 'What is the new mailing address?', es: '¿Cuál es la dirección postal nueva?' },
      help: {
        en: 'Use a P.O. box only if mail is not delivered to the street.',
        es: 'Usa un apartado postal solo si el correo no llega a la calle.',
      },
      inputs: defineAddressWithForeignFields({
        keyPrefix: 'new',
        isOwn: true,
        fields: {
          address: `${PAGE}.f1_7[0]`,
          country: `${PAGE}.f1_8[0]`,
          province: `${PAGE}.f1_9[0]`,
          postalCode: `${PAGE}.f1_10[0]`,
        },
      }),
    },
    {
      id: 'newLocation',
      line: '7',
      when: { changesLocation: true },
      labelPrefix: { en: 'New location', es: 'Ubicación nueva' },
      title: { en: 'Where is the business now?', es: '¿Dónde está ahora el negocio?' },
      help: {
        en: 'Give the street address of the new location.',
        es: 'Pon la dirección física de la nueva ubicación.',
      },
      inputs: defineAddressWithForeignFields({
        keyPrefix: 'location',
        fields: {
          address: `${PAGE}.f1_11[0]`,
          country: `${PAGE}.f1_12[0]`,
          province: `${PAGE}.f1_13[0]`,
          postalCode: `${PAGE}.f1_14[0]`,
        },
      }),
    },
    {
      id: 'responsibleParty',
      line: '8–9',
      when: { changesResponsibleParty: true },
      labelPrefix: { en: 'New responsible party', es: 'Nueva parte responsable' },
      title: {
        en: 'Who is the new responsible party?',
        es: '¿Quién es la nueva parte responsable?',
      },
      help: {
        en: 'The person who now owns or controls the entity. The IRS must hear of this within 60 days.',
        es: 'La persona que ahora posee o controla la entidad. Hay que avisar al IRS en un plazo de 60 días.',
      },
      inputs: [
        {
          key: 'responsibleName',
          type: 'text',
          label: FULL_NAME,
          isRequired: true,
          field: `${PAGE}.f1_15[0]`,
        },
        {
          key: 'responsibleTin',
          type: 'tin',
          label: ANY_TIN,
          isRequired: true,
          field: `${PAGE}.f1_16[0]`,
        },
      ],
    },
    {
      id: 'signer',
      line: '10',
      title: { en: 'Who will sign?', es: '¿Quién va a firmar?' },
      help: {
        en: 'An owner, an officer or a representative.',
        es: 'Un dueño, un directivo o un representante. Escribe el cargo en inglés.',
      },
      inputs: [
        {
          key: 'signerTitle',
          type: 'text',
          label: SIGNER_TITLE,
          example: 'Owner',
          isRequired: true,
          field: `${PAGE}.f1_18[0]`,
        },
        {
          key: 'phone',
          type: 'phone',
          label: DAYTIME_PHONE,
          detailKey: 'phone',
          field: `${PAGE}.f1_17[0]`,
        },
      ],
    },
  ],
  otherFields: [],
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 0,
      rect: { x: 87, y: 494, width: 400, height: 22 },
      dateRect: { x: 493, y: 501, width: 83, height: 15 },
    },
  ],
};
