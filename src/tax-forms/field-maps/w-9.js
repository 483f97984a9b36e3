import { defineTwoLineAddress } from './address-inputs';
import { BUSINESS_NAME, EIN, FULL_NAME, NO, SOMETHING_ELSE, SSN, YES } from './common-text';

const PAGE = 'topmostSubform[0].Page1[0]';
const LINE_3 = `${PAGE}.Boxes3a-b_ReadOrder[0]`;
const ADDRESS = `${PAGE}.Address_ReadOrder[0]`;

const IS_INDIVIDUAL = { classification: 'individual' };
const IS_ENTITY = {
  classification: ['llc', 'c-corporation', 's-corporation', 'partnership', 'trust', 'other'],
};

const C_CORPORATION = { en: 'C corporation', es: 'Corporación (sociedad anónima) tipo C' };
const S_CORPORATION = { en: 'S corporation', es: 'Corporación (sociedad anónima) tipo S' };
const PARTNERSHIP = { en: 'Partnership', es: 'Sociedad colectiva' };

export const FORM_W_9 = {
  ineligibleFiler: 'foreignPerson',
  questions: [
    {
      id: 'usPerson',
      section: { en: 'Part II', es: 'Parte II' },
      title: { en: 'Are you a US person?', es: '¿Eres una persona de EE. UU.?' },
      help: {
        en: 'That is a US citizen, a US resident for tax purposes, or a business, trust or estate formed in the US.',
        es: 'Es decir, ciudadano, residente para fines de impuestos, o un negocio, fideicomiso o caudal hereditario formado en EE. UU.',
      },
      inputs: [
        {
          key: 'usPerson',
          type: 'choice',
          label: { en: 'US person', es: 'Persona de EE. UU.' },
          isRequired: true,
          options: [
            { value: 'yes', label: YES },
            {
              value: 'no',
              label: NO,
              isDisqualifying: true,
              warning: {
                en: 'Form W-9 is only for US persons. Other individuals use W-8BEN, and other businesses W-8BEN-E. Both are in Tax forms.',
                es: 'El W-9 es solo para personas de EE. UU. Las demás personas usan el W-8BEN y los demás negocios el W-8BEN-E. Ambos están en Formularios de impuestos.',
              },
            },
          ],
        },
      ],
    },
    {
      id: 'classification',
      line: '3a',
      title: { en: 'How are you taxed?', es: '¿Cómo pagas impuestos?' },
      help: {
        en: 'Most freelancers without a company choose the first one.',
        es: 'Quien trabaja por su cuenta sin una empresa suele elegir la primera opción.',
      },
      inputs: [
        {
          key: 'classification',
          type: 'choice',
          label: { en: 'Tax classification', es: 'Clasificación tributaria' },
          isRequired: true,
          determinesFiler: true,
          detailKey: 'classification',
          options: [
            {
              value: 'individual',
              label: { en: 'Individual or sole proprietor', es: 'Individuo o dueño único' },
              description: {
                en: 'Also your one-owner LLC, unless it is taxed as a corporation',
                es: 'También tu LLC de un solo dueño, salvo que tribute como corporación',
              },
              field: `${LINE_3}.c1_1[0]`,
              onState: '1',
            },
            {
              value: 'llc',
              label: {
                en: 'Limited liability company (LLC)',
                es: 'Compañía de responsabilidad limitada (LLC)',
              },
              field: `${LINE_3}.c1_1[5]`,
              onState: '6',
            },
            {
              value: 'c-corporation',
              label: C_CORPORATION,
              field: `${LINE_3}.c1_1[1]`,
              onState: '2',
            },
            {
              value: 's-corporation',
              label: S_CORPORATION,
              field: `${LINE_3}.c1_1[2]`,
              onState: '3',
            },
            { value: 'partnership', label: PARTNERSHIP, field: `${LINE_3}.c1_1[3]`, onState: '4' },
            {
              value: 'trust',
              label: { en: 'Trust or estate', es: 'Fideicomiso o caudal hereditario' },
              field: `${LINE_3}.c1_1[4]`,
              onState: '5',
            },
            { value: 'other', label: SOMETHING_ELSE, field: `${LINE_3}.c1_1[6]`, onState: '7' },
          ],
        },
      ],
    },
    {
      id: 'llcClassification',
      line: '3a',
      when: { classification: 'llc' },
      title: { en: 'How is the LLC taxed?', es: '¿Cómo paga impuestos la LLC?' },
      help: {
        en: 'An LLC with one owner that has not elected to be a corporation is none of these. Go back and choose how its owner is taxed.',
        es: 'Una LLC de un solo dueño que no eligió ser corporación no es ninguna de estas. Regresa y elige cómo paga impuestos su dueño.',
      },
      inputs: [
        {
          key: 'llcClassification',
          type: 'choice',
          label: { en: 'LLC classification (C, S or P)', es: 'Clasificación de la LLC (C, S o P)' },
          isRequired: true,
          detailKey: 'taxClassification',
          options: [
            { value: 'llc-c', label: C_CORPORATION, field: `${LINE_3}.f1_03[0]`, text: 'C' },
            { value: 'llc-s', label: S_CORPORATION, field: `${LINE_3}.f1_03[0]`, text: 'S' },
            { value: 'llc-p', label: PARTNERSHIP, field: `${LINE_3}.f1_03[0]`, text: 'P' },
          ],
        },
      ],
    },
    {
      id: 'otherClassification',
      line: '3a',
      when: { classification: 'other' },
      title: { en: 'What kind of entity is it?', es: '¿Qué tipo de entidad es?' },
      help: {
        en: 'For example, a tax-exempt organization.',
        es: 'Escríbelo en inglés. Por ejemplo, “Tax-exempt organization”.',
      },
      inputs: [
        {
          key: 'otherClassification',
          type: 'text',
          label: { en: 'Other classification', es: 'Otra clasificación' },
          isRequired: true,
          field: `${LINE_3}.f1_04[0]`,
        },
      ],
    },
    {
      id: 'foreignPartners',
      line: '3b',
      whenAny: [{ classification: ['partnership', 'trust'] }, { llcClassification: 'llc-p' }],
      title: {
        en: 'Do you have foreign partners or owners?',
        es: '¿Tienes socios o dueños extranjeros?',
      },
      help: {
        en: 'This only applies if you give this form to a partnership, trust or estate that you own a share of.',
        es: 'Solo aplica si entregas este formulario a una sociedad, un fideicomiso o un caudal hereditario del que posees una parte.',
      },
      inputs: [
        {
          key: 'hasForeignPartners',
          type: 'checkbox',
          label: {
            en: 'It applies, and we have foreign partners, owners or beneficiaries',
            es: 'Aplica, y tenemos socios, dueños o beneficiarios extranjeros',
          },
          field: `${LINE_3}.c1_2[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'names',
      line: '1–2',
      describesFiler: true,
      title: {
        en: 'What name is on your tax return?',
        es: '¿Qué nombre aparece en tu declaración?',
      },
      help: {
        en: 'A sole proprietor, or an LLC taxed as its one owner, gives the owner’s name first, then the business name.',
        es: 'Un dueño único, o una LLC que tributa como su único dueño, pone primero el nombre del dueño y luego el del negocio.',
      },
      inputs: [
        {
          key: 'filerName',
          type: 'join',
          label: { en: 'Name', es: 'Nombre' },
          identifiesFiler: true,
          field: `${PAGE}.f1_01[0]`,
          parts: [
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
              when: IS_ENTITY,
            },
          ],
        },
        {
          key: 'secondName',
          type: 'join',
          label: { en: 'Business name, if different', es: 'Nombre del negocio, si es distinto' },
          field: `${PAGE}.f1_02[0]`,
          parts: [
            {
              key: 'businessName',
              type: 'text',
              label: { en: 'Business name', es: 'Nombre del negocio' },
              detailKey: 'businessName',
              when: IS_INDIVIDUAL,
            },
            {
              key: 'tradeName',
              type: 'text',
              label: {
                en: 'Trade name or disregarded entity',
                es: 'Nombre comercial o entidad no separada',
              },
              when: IS_ENTITY,
            },
          ],
        },
      ],
    },
    {
      id: 'exemptions',
      line: '4',
      when: IS_ENTITY,
      title: { en: 'Do you have exemption codes?', es: '¿Tienes códigos de exención?' },
      help: {
        en: 'Pages 3 and 4 of the form list the codes. Leave these empty if none applies.',
        es: 'Los códigos están en las páginas 3 y 4 del formulario. Déjalos vacíos si ninguno aplica.',
      },
      inputs: [
        {
          key: 'exemptPayeeCode',
          type: 'text',
          label: { en: 'Exempt payee code', es: 'Código de beneficiario exento' },
          field: `${PAGE}.f1_05[0]`,
        },
        {
          key: 'fatcaCode',
          type: 'text',
          label: { en: 'FATCA exemption code', es: 'Código de exención de FATCA' },
          // Page 4 lets the requester enter "Not Applicable" here, for any filer.
          keepsSenderValue: true,
          field: `${PAGE}.f1_06[0]`,
        },
      ],
    },
    {
      id: 'address',
      line: '5–6',
      title: { en: 'What is your address?', es: '¿Cuál es tu dirección?' },
      help: {
        en: 'The requester mails your tax statements, such as Form 1099, here.',
        es: 'Ahí te enviarán tus comprobantes de impuestos, como el Formulario 1099.',
      },
      inputs: defineTwoLineAddress({
        keyPrefix: 'mailing',
        isOwn: true,
        streetField: `${ADDRESS}.f1_07[0]`,
        cityField: `${ADDRESS}.f1_08[0]`,
      }),
    },
    {
      id: 'tin',
      section: { en: 'Part I', es: 'Parte I' },
      describesFiler: true,
      title: { en: 'What is your taxpayer ID?', es: '¿Cuál es tu número de contribuyente?' },
      help: {
        en: 'It must belong to the name on line 1. An LLC taxed as its one owner gives the owner’s number, not the LLC’s EIN.',
        es: 'Debe corresponder al nombre de la línea 1. Una LLC que tributa como su único dueño pone el número del dueño, no el EIN de la LLC.',
      },
      inputs: [
        {
          key: 'tinType',
          type: 'choice',
          label: { en: 'Kind of number', es: 'Tipo de número' },
          isRequired: true,
          assumesFirstOption: true,
          detailKey: 'tinType',
          options: [
            {
              value: 'ssn',
              label: { en: 'Social Security number or ITIN', es: 'Número de Seguro Social o ITIN' },
              when: { classification: ['', 'individual', 'trust', 'other'] },
            },
            {
              value: 'ein',
              label: { en: 'Employer ID number (EIN)', es: 'Número de empleador (EIN)' },
            },
            {
              value: 'appliedFor',
              label: { en: 'I have applied for one', es: 'Ya solicité uno' },
              placements: [
                {
                  kind: 'text',
                  pageIndex: 0,
                  x: 468,
                  y: 396,
                  content: 'Applied For',
                  fontSize: 10,
                },
              ],
            },
          ],
        },
        {
          key: 'ssn',
          type: 'ssn',
          label: SSN,
          isRequired: true,
          detailKey: 'ssn',
          when: { tinType: 'ssn' },
          segments: [`${PAGE}.f1_11[0]`, `${PAGE}.f1_12[0]`, `${PAGE}.f1_13[0]`],
        },
        {
          key: 'ein',
          type: 'ein',
          label: EIN,
          isRequired: true,
          detailKey: 'ein',
          when: { tinType: 'ein' },
          segments: [`${PAGE}.f1_14[0]`, `${PAGE}.f1_15[0]`],
        },
      ],
    },
    {
      id: 'backupWithholding',
      section: { en: 'Part II', es: 'Parte II' },
      title: {
        en: 'Are you subject to backup withholding?',
        es: '¿Estás sujeto a retención adicional?',
      },
      help: {
        en: 'Most people are not. The IRS tells you by letter if you are, because of unreported interest or dividends.',
        es: 'La mayoría no lo está. Si lo estás, el IRS te avisa por carta, por intereses o dividendos no declarados.',
      },
      inputs: [
        {
          key: 'hasBackupWithholding',
          type: 'checkbox',
          label: {
            en: 'The IRS says that I am. Cross out item 2.',
            es: 'El IRS me avisó que sí. Tachar el punto 2.',
          },
          placements: [
            { kind: 'line', pageIndex: 0, x: 35, y: 481.5, width: 521, height: 10 },
            { kind: 'line', pageIndex: 0, x: 44, y: 491, width: 529, height: 10 },
            { kind: 'line', pageIndex: 0, x: 44, y: 500.5, width: 172, height: 10 },
          ],
        },
      ],
    },
    {
      id: 'requester',
      line: '7',
      title: { en: 'Who asked you for this form?', es: '¿Quién te pidió este formulario?' },
      help: { en: 'You can leave both empty.', es: 'Puedes dejar ambos vacíos.' },
      inputs: [
        {
          key: 'requester',
          type: 'multiline',
          label: { en: 'Requester’s name and address', es: 'Nombre y dirección del solicitante' },
          field: `${PAGE}.f1_09[0]`,
        },
        {
          key: 'accountNumbers',
          type: 'text',
          label: { en: 'Account numbers', es: 'Números de cuenta' },
          field: `${PAGE}.f1_10[0]`,
        },
      ],
    },
  ],
  otherFields: [],
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 0,
      rect: { x: 122, y: 577, width: 256, height: 22 },
      dateRect: { x: 408, y: 583, width: 160, height: 15 },
    },
  ],
};
