import { defineTwoLineAddress } from './address-inputs';
import {
  ANY_TIN,
  BUSINESS_NAME,
  FAX,
  FULL_NAME,
  NO,
  PHONE,
  SIGNATURE_AREA,
  SIGNER_NAME,
  SIGNER_TITLE,
  SOMETHING_ELSE,
  YES,
} from './common-text';

const PAGE = 'topmostSubform[0].Page1[0]';

// The table on page 2 of the form says who completes lines 6 and 11 to 17.
const IS_OPERATING = { reason: ['started', 'hired', 'changed', 'purchased'] };
const IS_ESTATE = { entityType: 'estate' };
const OPERATIONS_QUESTION = {
  whenAny: [
    IS_OPERATING,
    { reason: ['', 'trust', 'other'] },
    { isLlc: 'yes' },
    { entityType: ['estate', 'trust', 'corporation'] },
  ],
  keepsSenderValue: true,
};
const HAS_NO_EMPLOYEES = { agriculturalCount: '0', householdCount: '0', otherEmployeeCount: '0' };

const MONTHS = [
  { en: 'December', es: 'Diciembre' },
  { en: 'January', es: 'Enero' },
  { en: 'February', es: 'Febrero' },
  { en: 'March', es: 'Marzo' },
  { en: 'April', es: 'Abril' },
  { en: 'May', es: 'Mayo' },
  { en: 'June', es: 'Junio' },
  { en: 'July', es: 'Julio' },
  { en: 'August', es: 'Agosto' },
  { en: 'September', es: 'Septiembre' },
  { en: 'October', es: 'Octubre' },
  { en: 'November', es: 'Noviembre' },
];

export const FORM_SS_4 = {
  questions: [
    {
      id: 'applicantType',
      line: '1',
      title: { en: 'Who needs the EIN?', es: '¿Quién necesita el EIN?' },
      help: {
        en: 'An LLC applies in its own name, even with one owner.',
        es: 'Una LLC lo solicita a su propio nombre, aunque tenga un solo dueño.',
      },
      inputs: [
        {
          key: 'applicantType',
          type: 'choice',
          label: { en: 'Applicant', es: 'Solicitante' },
          isRequired: true,
          determinesFiler: true,
          detailKey: 'einApplicantType',
          options: [
            {
              value: 'business',
              label: {
                en: 'An LLC, corporation, trust or other entity',
                es: 'Una LLC, corporación, fideicomiso u otra entidad',
              },
            },
            {
              value: 'individual',
              label: {
                en: 'A person, such as a sole proprietor',
                es: 'Una persona, como un dueño único',
              },
            },
          ],
        },
      ],
    },
    {
      id: 'reason',
      line: '10',
      title: { en: 'Why are you applying?', es: '¿Por qué lo solicitas?' },
      help: {
        en: 'Choose the main reason. It decides which lines you must fill.',
        es: 'Elige el motivo principal. De él depende qué líneas debes llenar.',
      },
      inputs: [
        {
          key: 'reason',
          type: 'choice',
          label: { en: 'Reason', es: 'Motivo' },
          isRequired: true,
          options: [
            {
              value: 'started',
              label: { en: 'Started a new business', es: 'Abrí un negocio nuevo' },
              field: `${PAGE}.c1_4[0]`,
              onState: '1',
            },
            {
              value: 'hired',
              label: { en: 'Hired employees', es: 'Contraté empleados' },
              field: `${PAGE}.c1_4[3]`,
              onState: '2',
            },
            {
              value: 'banking',
              label: { en: 'For banking', es: 'Para fines bancarios' },
              field: `${PAGE}.c1_4[8]`,
              onState: '5',
            },
            {
              value: 'changed',
              label: {
                en: 'Changed the type of organization',
                es: 'Cambié el tipo de organización',
              },
              field: `${PAGE}.c1_4[1]`,
              onState: '6',
            },
            {
              value: 'purchased',
              label: { en: 'Bought a going business', es: 'Compré un negocio en marcha' },
              field: `${PAGE}.c1_4[2]`,
              onState: '7',
            },
            {
              value: 'trust',
              label: { en: 'Created a trust', es: 'Creé un fideicomiso' },
              field: `${PAGE}.c1_4[4]`,
              onState: '8',
            },
            {
              value: 'pension',
              label: { en: 'Created a pension plan', es: 'Creé un plan de pensiones' },
              field: `${PAGE}.c1_4[6]`,
              onState: '9',
            },
            {
              value: 'withholding',
              label: {
                en: 'To comply with IRS withholding rules',
                es: 'Para cumplir las reglas de retención del IRS',
              },
              field: `${PAGE}.c1_4[5]`,
              onState: '3',
            },
            { value: 'other', label: SOMETHING_ELSE, field: `${PAGE}.c1_4[7]`, onState: '4' },
          ],
        },
      ],
    },
    {
      id: 'reasonDetail',
      line: '10',
      when: { reason: ['started', 'banking', 'changed', 'trust', 'pension', 'other'] },
      title: { en: 'Can you be more specific?', es: '¿Puedes dar más detalle?' },
      help: { en: 'A few words are enough.', es: 'Bastan unas palabras, en inglés.' },
      inputs: [
        {
          key: 'newBusinessType',
          type: 'text',
          label: { en: 'Type of new business', es: 'Tipo de negocio nuevo' },
          example: 'Graphic design',
          isRequired: true,
          when: { reason: 'started' },
          lines: [`${PAGE}.f1_25[0]`, `${PAGE}.f1_26[0]`],
        },
        {
          key: 'bankingPurpose',
          type: 'text',
          label: { en: 'Banking purpose', es: 'Propósito bancario' },
          example: 'Open a checking account',
          isRequired: true,
          when: { reason: 'banking' },
          field: `${PAGE}.f1_24[0]`,
        },
        {
          key: 'newOrganizationType',
          type: 'text',
          label: { en: 'New type of organization', es: 'Nuevo tipo de organización' },
          isRequired: true,
          when: { reason: 'changed' },
          field: `${PAGE}.f1_27[0]`,
        },
        {
          key: 'trustType',
          type: 'text',
          label: { en: 'Type of trust', es: 'Tipo de fideicomiso' },
          isRequired: true,
          when: { reason: 'trust' },
          field: `${PAGE}.f1_28[0]`,
        },
        {
          key: 'pensionType',
          type: 'text',
          label: { en: 'Type of pension plan', es: 'Tipo de plan de pensiones' },
          isRequired: true,
          when: { reason: 'pension' },
          field: `${PAGE}.f1_29[0]`,
        },
        {
          key: 'otherReason',
          type: 'text',
          label: { en: 'Other reason', es: 'Otro motivo' },
          isRequired: true,
          when: { reason: 'other' },
          field: `${PAGE}.f1_30[0]`,
        },
      ],
    },
    {
      id: 'names',
      line: '1–3',
      describesFiler: true,
      title: { en: 'What is the legal name?', es: '¿Cuál es el nombre legal?' },
      help: {
        en: 'Write it exactly as it is on the formation papers or the Social Security card.',
        es: 'Escríbelo tal como aparece en el acta constitutiva o en la tarjeta del Seguro Social.',
      },
      inputs: [
        {
          key: 'legalName',
          type: 'join',
          label: { en: 'Legal name', es: 'Nombre legal' },
          identifiesFiler: true,
          field: `${PAGE}.f1_2[0]`,
          parts: [
            {
              key: 'entityName',
              type: 'text',
              label: BUSINESS_NAME,
              isRequired: true,
              detailKey: 'businessName',
              when: { applicantType: 'business' },
            },
            {
              key: 'name',
              type: 'text',
              label: FULL_NAME,
              isRequired: true,
              detailKey: 'name',
              when: { applicantType: 'individual' },
            },
          ],
        },
        {
          key: 'secondName',
          type: 'join',
          label: { en: 'Trade name, if different', es: 'Nombre comercial, si es distinto' },
          field: `${PAGE}.f1_3[0]`,
          parts: [
            {
              key: 'businessName',
              type: 'text',
              label: { en: 'Business name', es: 'Nombre del negocio' },
              detailKey: 'businessName',
              when: { applicantType: 'individual' },
            },
            {
              key: 'tradeName',
              type: 'text',
              label: { en: 'Trade name', es: 'Nombre comercial' },
              when: { applicantType: 'business' },
            },
          ],
        },
        {
          key: 'careOfName',
          type: 'text',
          label: {
            en: 'Executor, trustee or “care of” name',
            es: 'Albacea, fiduciario o persona “a cargo de”',
          },
          field: `${PAGE}.f1_4[0]`,
        },
      ],
    },
    {
      id: 'mailingAddress',
      line: '4a–4b',
      labelPrefix: { en: 'Mailing address', es: 'Dirección postal' },
      title: {
        en: 'Where should the IRS send mail?',
        es: '¿A dónde debe enviar el correo el IRS?',
      },
      help: { en: 'This can be a P.O. box.', es: 'Puede ser un apartado postal.' },
      inputs: [
        ...defineTwoLineAddress({
          keyPrefix: 'mailing',
          isOwn: true,
          streetField: `${PAGE}.Line4ReadOrder[0].f1_5[0]`,
          cityField: `${PAGE}.Line4ReadOrder[0].f1_6[0]`,
        }),
        {
          key: 'hasStreetAddress',
          type: 'checkbox',
          label: {
            en: 'The business is at a different street address',
            es: 'El negocio está en otra dirección',
          },
        },
      ],
    },
    {
      id: 'streetAddress',
      line: '5a–5b',
      when: { hasStreetAddress: true },
      labelPrefix: { en: 'Location', es: 'Dirección física' },
      title: { en: 'What is the street address?', es: '¿Cuál es la dirección física?' },
      help: { en: 'This cannot be a P.O. box.', es: 'No puede ser un apartado postal.' },
      inputs: defineTwoLineAddress({
        keyPrefix: 'location',
        streetField: `${PAGE}.f1_7[0]`,
        cityField: `${PAGE}.f1_8[0]`,
      }),
    },
    {
      id: 'responsibleParty',
      line: '7a–7b',
      labelPrefix: { en: 'Responsible party', es: 'Parte responsable' },
      title: { en: 'Who is the responsible party?', es: '¿Quién es la parte responsable?' },
      help: {
        en: 'The person who owns or controls the entity. Give that person’s number, not the business’s.',
        es: 'La persona que posee o controla la entidad. Pon el número de esa persona, no el del negocio.',
      },
      inputs: [
        {
          key: 'responsibleName',
          type: 'text',
          label: FULL_NAME,
          isRequired: true,
          defaultKey: 'name',
          detailKey: 'name',
          field: `${PAGE}.f1_10[0]`,
        },
        {
          key: 'isResponsiblePartyForeign',
          type: 'checkbox',
          label: {
            en: 'They are foreign and cannot get an SSN or ITIN',
            es: 'Es extranjera y no puede obtener un SSN ni un ITIN',
          },
          field: `${PAGE}.f1_11[0]`,
          text: 'Foreign',
        },
        {
          key: 'responsibleTin',
          type: 'tin',
          label: ANY_TIN,
          isRequired: true,
          detailKey: 'ssn',
          when: { isResponsiblePartyForeign: false },
          field: `${PAGE}.f1_11[0]`,
        },
      ],
    },
    {
      id: 'isLlc',
      line: '8a–8b',
      title: { en: 'Is this for an LLC?', es: '¿Es para una LLC?' },
      help: {
        en: 'A limited liability company, or its equivalent abroad.',
        es: 'Una compañía de responsabilidad limitada o su equivalente en el extranjero.',
      },
      inputs: [
        {
          key: 'isLlc',
          type: 'choice',
          label: { en: 'LLC', es: 'LLC' },
          isRequired: true,
          options: [
            { value: 'yes', label: YES, field: `${PAGE}.c1_1[0]`, onState: '1' },
            { value: 'no', label: NO, field: `${PAGE}.c1_1[1]`, onState: '2' },
          ],
        },
        {
          key: 'memberCount',
          type: 'count',
          label: { en: 'Number of LLC members', es: 'Número de miembros de la LLC' },
          isRequired: true,
          when: { isLlc: 'yes' },
          field: `${PAGE}.f1_12[0]`,
        },
      ],
    },
    {
      id: 'isDomesticLlc',
      line: '8c',
      when: { isLlc: 'yes' },
      title: { en: 'Was the LLC organized in the US?', es: '¿La LLC se formó en EE. UU.?' },
      help: {
        en: 'What counts is where it was registered, not where its owners live.',
        es: 'Lo que cuenta es dónde se registró, no dónde viven sus dueños.',
      },
      inputs: [
        {
          key: 'isDomesticLlc',
          type: 'choice',
          label: { en: 'LLC organized in the US', es: 'LLC formada en EE. UU.' },
          isRequired: true,
          options: [
            { value: 'yes', label: YES, field: `${PAGE}.c1_2[0]`, onState: '1' },
            { value: 'no', label: NO, field: `${PAGE}.c1_2[1]`, onState: '2' },
          ],
        },
      ],
    },
    {
      id: 'entityType',
      line: '9a',
      title: { en: 'What type of entity is it?', es: '¿Qué tipo de entidad es?' },
      help: {
        en: 'An LLC chooses by how it is taxed: Partnership, Corporation, or Something else if it is taxed as its one owner (a disregarded entity).',
        es: 'Una LLC elige según cómo tributa: Sociedad colectiva, Corporación, u Otra opción si tributa como su único dueño (disregarded entity).',
      },
      inputs: [
        {
          key: 'entityType',
          type: 'choice',
          label: { en: 'Type of entity', es: 'Tipo de entidad' },
          isRequired: true,
          options: [
            {
              value: 'soleProprietor',
              label: { en: 'Sole proprietor', es: 'Dueño único' },
              unless: { isLlc: 'yes' },
              field: `${PAGE}.c1_3[0]`,
              onState: '1',
            },
            {
              value: 'partnership',
              label: { en: 'Partnership', es: 'Sociedad colectiva' },
              field: `${PAGE}.c1_3[2]`,
              onState: '2',
            },
            {
              value: 'corporation',
              label: { en: 'Corporation', es: 'Corporación (sociedad anónima)' },
              field: `${PAGE}.c1_3[4]`,
              onState: '3',
            },
            {
              value: 'personalService',
              label: {
                en: 'Personal service corporation',
                es: 'Corporación de servicios personales',
              },
              field: `${PAGE}.c1_3[6]`,
              onState: '4',
            },
            {
              value: 'church',
              label: {
                en: 'Church or church-controlled organization',
                es: 'Iglesia u organización controlada por una iglesia',
              },
              field: `${PAGE}.c1_3[9]`,
              onState: '5',
            },
            {
              value: 'nonprofit',
              label: {
                en: 'Other nonprofit organization',
                es: 'Otra organización sin fines de lucro',
              },
              field: `${PAGE}.c1_3[12]`,
              onState: '6',
            },
            {
              value: 'estate',
              label: { en: 'Estate', es: 'Caudal hereditario' },
              field: `${PAGE}.c1_3[1]`,
              onState: '8',
            },
            {
              value: 'planAdministrator',
              label: { en: 'Plan administrator', es: 'Administrador de un plan' },
              field: `${PAGE}.c1_3[3]`,
              onState: '9',
            },
            {
              value: 'trust',
              label: { en: 'Trust', es: 'Fideicomiso' },
              field: `${PAGE}.c1_3[5]`,
              onState: '10',
            },
            {
              value: 'military',
              label: { en: 'Military or National Guard', es: 'Fuerzas armadas o Guardia Nacional' },
              field: `${PAGE}.c1_3[7]`,
              onState: '11',
            },
            {
              value: 'cooperative',
              label: { en: 'Farmers’ cooperative', es: 'Cooperativa de agricultores' },
              field: `${PAGE}.c1_3[10]`,
              onState: '12',
            },
            {
              value: 'remic',
              label: { en: 'REMIC', es: 'REMIC' },
              field: `${PAGE}.c1_3[13]`,
              onState: '13',
            },
            {
              value: 'localGovernment',
              label: { en: 'State or local government', es: 'Gobierno estatal o local' },
              field: `${PAGE}.c1_3[8]`,
              onState: '14',
            },
            {
              value: 'federalGovernment',
              label: { en: 'Federal government', es: 'Gobierno federal' },
              field: `${PAGE}.c1_3[11]`,
              onState: '15',
            },
            {
              value: 'tribalGovernment',
              label: {
                en: 'Indian tribal government or enterprise',
                es: 'Gobierno o empresa de una tribu indígena',
              },
              field: `${PAGE}.c1_3[14]`,
              onState: '16',
            },
            { value: 'other', label: SOMETHING_ELSE, field: `${PAGE}.c1_3[15]`, onState: '7' },
          ],
        },
      ],
    },
    {
      id: 'entityDetail',
      line: '9a',
      when: {
        entityType: [
          'soleProprietor',
          'corporation',
          'church',
          'nonprofit',
          'estate',
          'planAdministrator',
          'trust',
          'other',
        ],
      },
      title: { en: 'What goes beside that type?', es: '¿Qué dato acompaña a ese tipo?' },
      help: {
        en: 'The form asks for this next to the box you chose.',
        es: 'El formulario lo pide junto a la casilla que elegiste.',
      },
      inputs: [
        {
          key: 'proprietorSsn',
          type: 'ssn',
          label: { en: 'Sole proprietor’s SSN or ITIN', es: 'SSN o ITIN del dueño único' },
          requiredWhen: { isResponsiblePartyForeign: false },
          defaultKey: 'responsibleTin',
          detailKey: 'ssn',
          when: { entityType: 'soleProprietor' },
          field: `${PAGE}.f1_13[0]`,
        },
        {
          key: 'corporationForm',
          type: 'text',
          label: {
            en: 'Tax form that the corporation will file',
            es: 'Formulario que presentará la corporación',
          },
          example: '1120',
          isRequired: true,
          when: { entityType: 'corporation' },
          field: `${PAGE}.f1_16[0]`,
        },
        {
          key: 'nonprofitType',
          type: 'text',
          label: { en: 'Type of nonprofit', es: 'Tipo de organización, en inglés' },
          isRequired: true,
          when: { entityType: 'nonprofit' },
          field: `${PAGE}.f1_18[0]`,
        },
        {
          key: 'decedentSsn',
          type: 'ssn',
          label: { en: 'SSN of the person who died', es: 'SSN de la persona fallecida' },
          isRequired: true,
          when: { entityType: 'estate' },
          field: `${PAGE}.f1_14[0]`,
        },
        {
          key: 'administratorTin',
          type: 'tin',
          label: {
            en: 'Plan administrator’s taxpayer ID',
            es: 'Número de contribuyente del administrador',
          },
          when: { entityType: 'planAdministrator' },
          field: `${PAGE}.f1_15[0]`,
        },
        {
          key: 'grantorTin',
          type: 'tin',
          label: { en: 'Grantor’s taxpayer ID', es: 'Número de contribuyente del fideicomitente' },
          isRequired: true,
          when: { entityType: 'trust' },
          field: `${PAGE}.f1_17[0]`,
        },
        {
          key: 'otherEntityType',
          type: 'text',
          label: { en: 'Other type of entity', es: 'Otro tipo de entidad, en inglés' },
          example: 'Disregarded entity',
          isRequired: true,
          when: { entityType: 'other' },
          field: `${PAGE}.f1_19[0]`,
        },
        {
          key: 'groupExemptionNumber',
          type: 'text',
          label: { en: 'Group exemption number', es: 'Número de exención de grupo' },
          when: { entityType: ['church', 'nonprofit', 'other'] },
          field: `${PAGE}.f1_20[0]`,
        },
      ],
    },
    {
      id: 'incorporation',
      line: '9b',
      when: {
        entityType: [
          'corporation',
          'personalService',
          'church',
          'nonprofit',
          'cooperative',
          'other',
        ],
      },
      title: { en: 'Where was it incorporated?', es: '¿Dónde se constituyó?' },
      help: {
        en: 'A corporation gives either its foreign country or its state. Other entities leave both empty.',
        es: 'Una corporación pone su país extranjero o su estado. Las demás entidades dejan ambos vacíos.',
      },
      inputs: [
        {
          key: 'incorporationCountry',
          type: 'text',
          label: { en: 'Foreign country of incorporation', es: 'País extranjero de constitución' },
          field: `${PAGE}.f1_22[0]`,
        },
        {
          key: 'incorporationState',
          type: 'state',
          label: { en: 'State of incorporation', es: 'Estado de constitución' },
          requiredWhen: {
            entityType: ['corporation', 'personalService'],
            incorporationCountry: '',
          },
          field: `${PAGE}.f1_21[0]`,
        },
      ],
    },
    {
      id: 'county',
      line: '6',
      ...OPERATIONS_QUESTION,
      title: { en: 'Which county is the business in?', es: '¿En qué condado está el negocio?' },
      help: {
        en: 'Give the county and state of its main location.',
        es: 'Pon el condado y el estado de su ubicación principal.',
      },
      inputs: [
        {
          key: 'county',
          type: 'text',
          label: { en: 'County and state', es: 'Condado y estado' },
          example: 'Cook County, IL',
          requiredWhen: [IS_OPERATING, IS_ESTATE],
          field: `${PAGE}.f1_9[0]`,
        },
      ],
    },
    {
      id: 'startDate',
      line: '11',
      ...OPERATIONS_QUESTION,
      title: { en: 'When did the business start?', es: '¿Cuándo empezó el negocio?' },
      help: {
        en: 'If you bought it, give the date that you acquired it.',
        es: 'Si lo compraste, pon la fecha en que lo adquiriste.',
      },
      inputs: [
        {
          key: 'startDate',
          type: 'date',
          label: { en: 'Date started or acquired', es: 'Fecha de inicio o adquisición' },
          requiredWhen: [IS_OPERATING, IS_ESTATE],
          field: `${PAGE}.f1_31[0]`,
        },
      ],
    },
    {
      id: 'closingMonth',
      line: '12',
      ...OPERATIONS_QUESTION,
      title: {
        en: 'In which month does its accounting year end?',
        es: '¿En qué mes termina su año contable?',
      },
      help: { en: 'A calendar year ends in December.', es: 'Un año natural termina en diciembre.' },
      inputs: [
        {
          key: 'closingMonth',
          type: 'choice',
          label: {
            en: 'Closing month of the accounting year',
            es: 'Mes de cierre del año contable',
          },
          requiredWhen: [IS_OPERATING, IS_ESTATE],
          options: MONTHS.map(label => ({
            value: label.en,
            label,
            field: `${PAGE}.f1_32[0]`,
            text: label.en,
          })),
        },
      ],
    },
    {
      id: 'employees',
      line: '13',
      ...OPERATIONS_QUESTION,
      title: { en: 'How many employees do you expect?', es: '¿Cuántos empleados esperas tener?' },
      help: {
        en: 'Give the highest number for the next 12 months, or 0.',
        es: 'Pon el máximo para los próximos 12 meses, o 0.',
      },
      inputs: [
        {
          key: 'agriculturalCount',
          type: 'count',
          label: { en: 'Agricultural employees', es: 'Empleados agrícolas' },
          initialValue: '0',
          requiredWhen: IS_OPERATING,
          field: `${PAGE}.f1_33[0]`,
        },
        {
          key: 'householdCount',
          type: 'count',
          label: { en: 'Household employees', es: 'Empleados domésticos' },
          initialValue: '0',
          requiredWhen: IS_OPERATING,
          field: `${PAGE}.f1_34[0]`,
        },
        {
          key: 'otherEmployeeCount',
          type: 'count',
          label: { en: 'Other employees', es: 'Otros empleados' },
          requiredWhen: IS_OPERATING,
          field: `${PAGE}.f1_35[0]`,
        },
      ],
    },
    {
      id: 'wages',
      line: '14–15',
      ...OPERATIONS_QUESTION,
      whenAny: [...OPERATIONS_QUESTION.whenAny, { reason: 'withholding' }],
      title: { en: 'When are wages first paid?', es: '¿Cuándo se pagan los primeros salarios?' },
      help: {
        en: 'Annuities count too. A withholding agent gives the first date of income paid to a nonresident.',
        es: 'También cuentan las anualidades. Un agente de retención pone la fecha del primer pago a un no residente.',
      },
      inputs: [
        {
          key: 'paysNoWages',
          type: 'checkbox',
          label: {
            en: 'The business does not plan to pay wages',
            es: 'El negocio no planea pagar salarios',
          },
          field: `${PAGE}.f1_36[0]`,
          text: 'N/A',
        },
        {
          key: 'firstWageDate',
          type: 'date',
          label: { en: 'First date of wages', es: 'Fecha del primer salario' },
          requiredWhen: IS_OPERATING,
          when: { paysNoWages: false },
          field: `${PAGE}.f1_36[0]`,
        },
        {
          key: 'filesForm944',
          type: 'checkbox',
          label: {
            en: 'I expect $1,000 or less in employment tax a year, and want to file Form 944 yearly instead of Form 941 quarterly',
            es: 'Espero $1,000 o menos al año en impuestos de nómina y quiero presentar el 944 anual en vez del 941 trimestral',
          },
          when: { paysNoWages: false },
          unless: HAS_NO_EMPLOYEES,
          field: `${PAGE}.c1_5[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'activity',
      line: '16',
      ...OPERATIONS_QUESTION,
      title: { en: 'What is the main activity?', es: '¿Cuál es la actividad principal?' },
      help: {
        en: 'Choose the one that describes the business best.',
        es: 'Elige la que mejor describa el negocio.',
      },
      inputs: [
        {
          key: 'activity',
          type: 'choice',
          label: { en: 'Main activity', es: 'Actividad principal' },
          requiredWhen: IS_OPERATING,
          options: [
            {
              value: 'construction',
              label: { en: 'Construction', es: 'Construcción' },
              field: `${PAGE}.c1_6[2]`,
              onState: '1',
            },
            {
              value: 'realEstate',
              label: { en: 'Real estate', es: 'Bienes raíces' },
              field: `${PAGE}.c1_6[8]`,
              onState: '2',
            },
            {
              value: 'rental',
              label: { en: 'Rental and leasing', es: 'Alquiler y arrendamiento' },
              field: `${PAGE}.c1_6[3]`,
              onState: '3',
            },
            {
              value: 'manufacturing',
              label: { en: 'Manufacturing', es: 'Manufactura' },
              field: `${PAGE}.c1_6[9]`,
              onState: '4',
            },
            {
              value: 'transportation',
              label: { en: 'Transportation and warehousing', es: 'Transporte y almacenamiento' },
              field: `${PAGE}.c1_6[4]`,
              onState: '5',
            },
            {
              value: 'finance',
              label: { en: 'Finance and insurance', es: 'Finanzas y seguros' },
              field: `${PAGE}.c1_6[10]`,
              onState: '6',
            },
            {
              value: 'health',
              label: { en: 'Health care and social assistance', es: 'Salud y asistencia social' },
              field: `${PAGE}.c1_6[0]`,
              onState: '7',
            },
            {
              value: 'accommodation',
              label: {
                en: 'Accommodation and food service',
                es: 'Hospedaje y servicio de comidas',
              },
              field: `${PAGE}.c1_6[5]`,
              onState: '8',
            },
            {
              value: 'wholesaleAgent',
              label: {
                en: 'Wholesale, as an agent or broker',
                es: 'Mayoreo, como agente o corredor',
              },
              field: `${PAGE}.c1_6[1]`,
              onState: '10',
            },
            {
              value: 'wholesaleOther',
              label: { en: 'Other wholesale', es: 'Otro tipo de mayoreo' },
              field: `${PAGE}.c1_6[6]`,
              onState: '11',
            },
            {
              value: 'retail',
              label: { en: 'Retail', es: 'Venta al por menor' },
              field: `${PAGE}.c1_6[7]`,
              onState: '12',
            },
            { value: 'other', label: SOMETHING_ELSE, field: `${PAGE}.c1_6[11]`, onState: '9' },
          ],
        },
      ],
    },
    {
      id: 'products',
      line: '16–17',
      ...OPERATIONS_QUESTION,
      title: { en: 'What does the business sell or do?', es: '¿Qué vende o hace el negocio?' },
      help: {
        en: 'Name its main goods, construction work or services.',
        es: 'Escribe en inglés sus principales productos, obras o servicios.',
      },
      inputs: [
        {
          key: 'otherActivity',
          type: 'text',
          label: { en: 'Other activity', es: 'Otra actividad' },
          example: 'Consulting',
          isRequired: true,
          when: { activity: 'other' },
          field: `${PAGE}.f1_37[0]`,
        },
        {
          key: 'products',
          type: 'text',
          label: { en: 'Main products or services', es: 'Productos o servicios principales' },
          requiredWhen: IS_OPERATING,
          field: `${PAGE}.f1_38[0]`,
        },
      ],
    },
    {
      id: 'previousEin',
      line: '18',
      title: {
        en: 'Has this applicant ever received an EIN?',
        es: '¿Este solicitante ha recibido antes un EIN?',
      },
      help: {
        en: 'Answer for the name on line 1 only.',
        es: 'Responde solo por el nombre de la línea 1.',
      },
      inputs: [
        {
          key: 'hasPreviousEin',
          type: 'choice',
          label: { en: 'Had an EIN before', es: 'Tuvo un EIN antes' },
          isRequired: true,
          options: [
            { value: 'yes', label: YES, field: `${PAGE}.c1_7[0]`, onState: '1' },
            { value: 'no', label: NO, field: `${PAGE}.c1_7[1]`, onState: '2' },
          ],
        },
        {
          key: 'previousEin',
          type: 'ein',
          label: { en: 'Previous EIN', es: 'EIN anterior' },
          isRequired: true,
          when: { hasPreviousEin: 'yes' },
          field: `${PAGE}.f1_39[0]`,
        },
      ],
    },
    {
      id: 'signer',
      section: SIGNATURE_AREA,
      title: { en: 'Who will sign?', es: '¿Quién va a firmar?' },
      help: {
        en: 'The owner, or an officer, member, partner or trustee.',
        es: 'El dueño, o un directivo, miembro, socio o fiduciario. Escribe el cargo en inglés.',
      },
      inputs: [
        {
          key: 'signer',
          type: 'join',
          label: { en: 'Name and title of the signer', es: 'Nombre y cargo de quien firma' },
          field: `${PAGE}.f1_44[0]`,
          parts: [
            {
              key: 'signerName',
              type: 'text',
              label: SIGNER_NAME,
              isRequired: true,
              defaultKey: 'responsibleName',
              detailKey: 'name',
            },
            {
              key: 'signerTitle',
              type: 'text',
              label: SIGNER_TITLE,
              example: 'Owner',
              isRequired: true,
            },
          ],
        },
        {
          key: 'phone',
          type: 'phone',
          label: PHONE,
          detailKey: 'phone',
          field: `${PAGE}.f1_45[0]`,
        },
        { key: 'fax', type: 'phone', label: FAX, field: `${PAGE}.f1_46[0]` },
        {
          key: 'hasDesignee',
          type: 'checkbox',
          label: {
            en: 'Let someone else receive the EIN for me',
            es: 'Quiero que otra persona reciba el EIN por mí',
          },
        },
      ],
    },
    {
      id: 'designee',
      section: { en: 'Third party designee', es: 'Tercero autorizado' },
      when: { hasDesignee: true },
      labelPrefix: { en: 'Designee', es: 'Tercero autorizado' },
      title: { en: 'Who may receive the EIN?', es: '¿Quién puede recibir el EIN?' },
      help: {
        en: 'They may also answer the IRS’s questions about this form.',
        es: 'También podrá responder las preguntas del IRS sobre este formulario.',
      },
      inputs: [
        {
          key: 'designeeName',
          type: 'text',
          label: FULL_NAME,
          isRequired: true,
          field: `${PAGE}.f1_40[0]`,
        },
        {
          key: 'designeeAddress',
          type: 'text',
          label: { en: 'Address and ZIP code', es: 'Dirección y código postal' },
          isRequired: true,
          field: `${PAGE}.f1_42[0]`,
        },
        { key: 'designeePhone', type: 'phone', label: PHONE, field: `${PAGE}.f1_41[0]` },
        { key: 'designeeFax', type: 'phone', label: FAX, field: `${PAGE}.f1_43[0]` },
      ],
    },
  ],
  otherFields: [
    {
      field: `${PAGE}.PgHeader[0].f1_1[0]`,
      label: { en: 'EIN, once the IRS assigns it', es: 'EIN, cuando el IRS lo asigne' },
      isTin: true,
    },
  ],
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 0,
      rect: { x: 72, y: 733, width: 252, height: 22 },
      dateRect: { x: 350, y: 740, width: 80, height: 15 },
    },
  ],
};
