import { defineForeignAddressPieces, defineTwoLineAddress } from './address-inputs';
import {
  BIRTH_DATE,
  FOREIGN_TIN,
  FULL_NAME,
  NO,
  PHONE,
  SIGNATURE_AREA,
  SOMETHING_ELSE,
  SSN,
  YES,
} from './common-text';

const PAGE = 'topmostSubform[0].Page1[0]';
const DOCUMENT = `${PAGE}.Issued_ReadOrder[0]`;

// The form prints the slashes of every date.
const COMB_DATE_FORMAT = 'MMddyyyy';

const BOX_H = { field: `${PAGE}.c1_9[0]`, onState: '1' };
const FIRST_NAME = { en: 'First name', es: 'Primer nombre' };
const MIDDLE_NAME = { en: 'Middle name', es: 'Segundo nombre' };
const LAST_NAME = { en: 'Last name', es: 'Apellidos' };
const FOREIGN_ADDRESS = defineForeignAddressPieces({ keyPrefix: 'foreign', isOwn: true });
const NEEDS_FULL_FOREIGN_ADDRESS = { reason: 'nonresidentReturn' };

function defineDateParts(y) {
  return [
    { rect: { x: 339, y, width: 17, height: 14 }, dateFormat: 'MM' },
    { rect: { x: 363, y, width: 19, height: 14 }, dateFormat: 'dd' },
    { rect: { x: 387, y, width: 30, height: 14 }, dateFormat: 'yyyy' },
  ];
}

function defineAgentField(fieldName, { en, es }) {
  return {
    field: `${PAGE}.${fieldName}`,
    label: { en: `Acceptance agent only: ${en}`, es: `Solo el agente tramitador: ${es}` },
  };
}

export const FORM_W_7 = {
  ineligibleFiler: 'ssnHolder',
  questions: [
    {
      id: 'applicationType',
      section: { en: 'Top of the form', es: 'Parte superior' },
      title: { en: 'Is this a new ITIN or a renewal?', es: '¿Es un ITIN nuevo o una renovación?' },
      help: {
        en: 'Do not use this form if the applicant has, or can get, a Social Security number.',
        es: 'No uses este formulario si el solicitante tiene o puede obtener un número de Seguro Social.',
      },
      inputs: [
        {
          key: 'applicationType',
          type: 'choice',
          label: { en: 'Application type', es: 'Tipo de solicitud' },
          isRequired: true,
          options: [
            {
              value: 'new',
              label: { en: 'Apply for a new ITIN', es: 'Solicitar un ITIN nuevo' },
              field: `${PAGE}.c1_1[0]`,
              onState: '2',
            },
            {
              value: 'renewal',
              label: { en: 'Renew an ITIN', es: 'Renovar un ITIN' },
              field: `${PAGE}.c1_1[1]`,
              onState: '1',
            },
          ],
        },
      ],
    },
    {
      id: 'reason',
      section: { en: 'Boxes a–h', es: 'Casillas a–h' },
      title: {
        en: 'Why does the applicant need an ITIN?',
        es: '¿Por qué necesita un ITIN el solicitante?',
      },
      help: {
        en: 'For most reasons, a US tax return must go with this form unless an IRS exception applies.',
        es: 'En casi todos los casos hay que adjuntar una declaración de EE. UU., salvo que aplique una excepción del IRS.',
      },
      inputs: [
        {
          key: 'reason',
          type: 'choice',
          label: { en: 'Reason', es: 'Motivo' },
          isRequired: true,
          options: [
            {
              value: 'treaty',
              label: {
                en: 'Nonresident alien claiming a tax treaty benefit',
                es: 'Extranjero no residente que reclama un beneficio de un tratado',
              },
              field: `${PAGE}.c1_2[0]`,
              onState: '1',
            },
            {
              value: 'nonresidentReturn',
              label: {
                en: 'Nonresident alien filing a US tax return',
                es: 'Extranjero no residente que presenta una declaración de EE. UU.',
              },
              field: `${PAGE}.c1_3[0]`,
              onState: '1',
            },
            {
              value: 'residentReturn',
              label: {
                en: 'Resident alien, by days in the US, filing a US tax return',
                es: 'Extranjero residente, por sus días en EE. UU., que presenta una declaración',
              },
              description: {
                en: 'Resident for tax purposes, which does not take a green card',
                es: 'Residente para fines de impuestos, aunque no tenga green card',
              },
              field: `${PAGE}.c1_4[0]`,
              onState: '1',
            },
            {
              value: 'dependent',
              label: {
                en: 'Dependent of a US citizen or resident alien',
                es: 'Dependiente de un ciudadano o extranjero residente de EE. UU.',
              },
              field: `${PAGE}.c1_5[0]`,
              onState: '1',
            },
            {
              value: 'spouse',
              label: {
                en: 'Spouse of a US citizen or resident alien',
                es: 'Cónyuge de un ciudadano o extranjero residente de EE. UU.',
              },
              field: `${PAGE}.c1_6[0]`,
              onState: '1',
            },
            {
              value: 'student',
              label: {
                en: 'Nonresident student, professor or researcher',
                es: 'Estudiante, profesor o investigador no residente',
              },
              field: `${PAGE}.c1_7[0]`,
              onState: '1',
            },
            {
              value: 'visaHolderFamily',
              label: {
                en: 'Dependent or spouse of a nonresident with a US visa',
                es: 'Dependiente o cónyuge de un no residente con visa de EE. UU.',
              },
              field: `${PAGE}.c1_8[0]`,
              onState: '1',
            },
            // Box h is also checked beside another reason, to name an exception.
            { value: 'other', label: SOMETHING_ELSE, ...BOX_H, isExclusive: false },
          ],
        },
      ],
    },
    {
      id: 'usRelative',
      section: { en: 'Boxes d–e', es: 'Casillas d–e' },
      when: { reason: ['dependent', 'spouse'] },
      title: {
        en: 'Who is the US citizen or resident?',
        es: '¿Quién es el ciudadano o residente de EE. UU.?',
      },
      help: {
        en: 'The person whose spouse or dependent is applying.',
        es: 'La persona cuyo cónyuge o dependiente hace la solicitud.',
      },
      inputs: [
        {
          key: 'usRelative',
          type: 'join',
          label: {
            en: 'Name and SSN or ITIN of the US citizen or resident',
            es: 'Nombre y SSN o ITIN del ciudadano o residente',
          },
          containsTin: true,
          lines: [`${PAGE}.f1_02[0]`, `${PAGE}.f1_03[0]`],
          parts: [
            { key: 'usRelativeName', type: 'text', label: FULL_NAME, isRequired: true },
            { key: 'usRelativeSsn', type: 'ssn', label: SSN },
          ],
        },
        {
          key: 'relationship',
          type: 'text',
          label: {
            en: 'Applicant’s relationship to them',
            es: 'Parentesco del solicitante, en inglés',
          },
          example: 'Child',
          isRequired: true,
          when: { reason: 'dependent' },
          field: `${PAGE}.f1_01[0]`,
        },
      ],
    },
    {
      id: 'exception',
      section: { en: 'Box h', es: 'Casilla h' },
      title: {
        en: 'Does an exception or another reason apply?',
        es: '¿Aplica una excepción u otro motivo?',
      },
      help: {
        en: 'Name the exception as the W-7 instructions do. An answer here also checks box h.',
        es: 'Escribe la excepción en inglés, como aparece en las instrucciones del W-7. Al responder se marca también la casilla h.',
      },
      inputs: [
        {
          key: 'otherReason',
          type: 'text',
          label: { en: 'Exception or other reason', es: 'Excepción u otro motivo' },
          requiredWhen: { reason: ['treaty', 'other'] },
          field: `${PAGE}.f1_04[0]`,
          alsoChecks: BOX_H,
        },
        {
          key: 'treatyCountry',
          type: 'text',
          label: { en: 'Treaty country', es: 'País del tratado' },
          when: { reason: ['treaty', 'student'] },
          requiredWhen: { reason: 'treaty' },
          field: `${PAGE}.f1_05[0]`,
        },
        {
          key: 'treatyArticle',
          type: 'text',
          label: { en: 'Treaty article number', es: 'Número de artículo del tratado' },
          when: { reason: ['treaty', 'student'] },
          requiredWhen: { reason: 'treaty' },
          field: `${PAGE}.f1_06[0]`,
        },
      ],
    },
    {
      id: 'name',
      line: '1a',
      title: { en: 'What is the applicant’s name?', es: '¿Cómo se llama el solicitante?' },
      help: {
        en: 'Write it as it is on their identity documents.',
        es: 'Escríbelo como aparece en sus documentos de identidad.',
      },
      inputs: [
        {
          key: 'firstName',
          type: 'text',
          label: FIRST_NAME,
          isRequired: true,
          identifiesFiler: true,
          detailKey: 'firstName',
          field: `${PAGE}.f1_07[0]`,
        },
        {
          key: 'middleName',
          type: 'text',
          label: MIDDLE_NAME,
          identifiesFiler: true,
          field: `${PAGE}.f1_08[0]`,
        },
        {
          key: 'lastName',
          type: 'text',
          label: LAST_NAME,
          isRequired: true,
          identifiesFiler: true,
          detailKey: 'lastName',
          field: `${PAGE}.f1_09[0]`,
        },
        {
          key: 'hasBirthName',
          type: 'checkbox',
          label: { en: 'The name at birth was different', es: 'El nombre al nacer era distinto' },
        },
      ],
    },
    {
      id: 'birthName',
      line: '1b',
      when: { hasBirthName: true },
      labelPrefix: { en: 'At birth', es: 'Al nacer' },
      title: { en: 'What was their name at birth?', es: '¿Cuál era su nombre al nacer?' },
      help: {
        en: 'Write it as it is on the birth certificate.',
        es: 'Escríbelo como aparece en el acta de nacimiento.',
      },
      inputs: [
        {
          key: 'birthFirstName',
          type: 'text',
          label: FIRST_NAME,
          isRequired: true,
          field: `${PAGE}.f1_10[0]`,
        },
        { key: 'birthMiddleName', type: 'text', label: MIDDLE_NAME, field: `${PAGE}.f1_11[0]` },
        {
          key: 'birthLastName',
          type: 'text',
          label: LAST_NAME,
          isRequired: true,
          field: `${PAGE}.f1_12[0]`,
        },
      ],
    },
    {
      id: 'mailingAddress',
      line: '2',
      labelPrefix: { en: 'Mailing address', es: 'Dirección postal' },
      title: {
        en: 'Where should the IRS send mail?',
        es: '¿A dónde debe enviar el correo el IRS?',
      },
      help: {
        en: 'The ITIN notice and the original documents come back to this address.',
        es: 'A esta dirección llegarán el aviso del ITIN y los documentos originales.',
      },
      inputs: defineTwoLineAddress({
        keyPrefix: 'mailing',
        isOwn: true,
        streetField: `${PAGE}.f1_13[0]`,
        cityField: `${PAGE}.f1_14[0]`,
      }),
    },
    {
      id: 'foreignAddress',
      line: '3',
      labelPrefix: { en: 'Foreign address', es: 'Dirección en el extranjero' },
      title: {
        en: 'What is their address outside the US?',
        es: '¿Cuál es su dirección fuera de EE. UU.?',
      },
      help: {
        en: 'Do not use a P.O. box. If they no longer have a home abroad, give the country where they last lived.',
        es: 'No uses un apartado postal. Si ya no tiene domicilio en el extranjero, pon el último país donde vivió.',
      },
      inputs: [
        {
          ...FOREIGN_ADDRESS.street,
          requiredWhen: NEEDS_FULL_FOREIGN_ADDRESS,
          field: `${PAGE}.f1_15[0]`,
        },
        {
          key: 'foreign_cityLine',
          type: 'join',
          label: {
            en: 'City, province, postal code and country',
            es: 'Ciudad, provincia, código postal y país',
          },
          field: `${PAGE}.f1_16[0]`,
          parts: [
            { ...FOREIGN_ADDRESS.city, requiredWhen: NEEDS_FULL_FOREIGN_ADDRESS },
            FOREIGN_ADDRESS.province,
            FOREIGN_ADDRESS.postalCode,
            FOREIGN_ADDRESS.country,
          ],
        },
      ],
    },
    {
      id: 'birth',
      line: '4',
      title: { en: 'When and where were they born?', es: '¿Cuándo y dónde nació?' },
      help: {
        en: 'These must match the identity documents.',
        es: 'Debe coincidir con los documentos de identidad.',
      },
      inputs: [
        {
          key: 'birthDate',
          type: 'date',
          label: BIRTH_DATE,
          isRequired: true,
          detailKey: 'birthDate',
          dateFormat: COMB_DATE_FORMAT,
          field: `${PAGE}.Line4_ReadOrder[0].f1_17[0]`,
        },
        {
          key: 'birthCountry',
          type: 'text',
          label: { en: 'Country of birth', es: 'País de nacimiento' },
          isRequired: true,
          field: `${PAGE}.f1_18[0]`,
        },
        {
          key: 'birthCity',
          type: 'text',
          label: { en: 'City and province of birth', es: 'Ciudad y provincia de nacimiento' },
          field: `${PAGE}.f1_19[0]`,
        },
      ],
    },
    {
      id: 'sex',
      line: '5',
      title: { en: 'What is the applicant’s sex?', es: '¿Cuál es el sexo del solicitante?' },
      help: {
        en: 'The form has these two options.',
        es: 'El formulario tiene estas dos opciones.',
      },
      inputs: [
        {
          key: 'sex',
          type: 'choice',
          label: { en: 'Sex', es: 'Sexo' },
          isRequired: true,
          options: [
            {
              value: 'male',
              label: { en: 'Male', es: 'Masculino' },
              field: `${PAGE}.c1_10[0]`,
              onState: '1',
            },
            {
              value: 'female',
              label: { en: 'Female', es: 'Femenino' },
              field: `${PAGE}.c1_10[1]`,
              onState: '2',
            },
          ],
        },
      ],
    },
    {
      id: 'citizenship',
      line: '6a–6b',
      title: { en: 'Where are they a citizen?', es: '¿De qué país es ciudadano?' },
      help: {
        en: 'List every country by its full name.',
        es: 'Escribe el nombre completo de cada país.',
      },
      inputs: [
        {
          key: 'citizenship',
          type: 'text',
          label: { en: 'Countries of citizenship', es: 'Países de ciudadanía' },
          isRequired: true,
          detailKey: 'citizenship',
          field: `${PAGE}.f1_20[0]`,
        },
        {
          key: 'foreignTin',
          type: 'foreignTin',
          label: FOREIGN_TIN,
          detailKey: 'foreignTin',
          field: `${PAGE}.f1_21[0]`,
        },
        {
          key: 'hasVisa',
          type: 'checkbox',
          label: { en: 'They have a US visa', es: 'Tiene visa de EE. UU.' },
        },
      ],
    },
    {
      id: 'visa',
      line: '6c',
      when: { hasVisa: true },
      title: { en: 'Which US visa do they have?', es: '¿Qué visa de EE. UU. tiene?' },
      help: { en: 'Copy these from the visa.', es: 'Copia estos datos de la visa.' },
      inputs: [
        {
          key: 'visa',
          type: 'join',
          label: {
            en: 'Visa type, number and expiration date',
            es: 'Tipo, número y vencimiento de la visa',
          },
          field: `${PAGE}.f1_22[0]`,
          parts: [
            {
              key: 'visaType',
              type: 'text',
              label: { en: 'Visa type', es: 'Tipo de visa' },
              example: 'B-1/B-2',
              isRequired: true,
            },
            {
              key: 'visaNumber',
              type: 'text',
              label: { en: 'Visa number', es: 'Número de visa' },
              isRequired: true,
            },
            {
              key: 'visaExpiration',
              type: 'date',
              label: { en: 'Expiration date', es: 'Fecha de vencimiento' },
              isRequired: true,
            },
          ],
        },
      ],
    },
    {
      id: 'documentType',
      line: '6d',
      title: {
        en: 'Which identity document will you send?',
        es: '¿Qué documento de identidad vas a enviar?',
      },
      help: {
        en: 'If you send several, choose the first and list the others on a separate sheet.',
        es: 'Si envías varios, elige el primero y anota los demás en una hoja aparte.',
      },
      inputs: [
        {
          key: 'documentType',
          type: 'choice',
          label: { en: 'Identity document', es: 'Documento de identidad' },
          isRequired: true,
          options: [
            {
              value: 'passport',
              label: { en: 'Passport', es: 'Pasaporte' },
              field: `${PAGE}.c1_11[0]`,
              onState: '1',
            },
            {
              value: 'license',
              label: {
                en: 'Driver’s license or state ID',
                es: 'Licencia de conducir o identificación estatal',
              },
              field: `${PAGE}.c1_11[1]`,
              onState: '2',
            },
            {
              value: 'uscis',
              label: { en: 'USCIS document', es: 'Documento del USCIS' },
              field: `${PAGE}.c1_11[2]`,
              onState: '3',
            },
            { value: 'other', label: SOMETHING_ELSE, field: `${PAGE}.c1_11[3]`, onState: '4' },
          ],
        },
        {
          key: 'otherDocument',
          type: 'text',
          label: { en: 'Kind of document', es: 'Tipo de documento, en inglés' },
          example: 'Birth certificate',
          isRequired: true,
          when: { documentType: 'other' },
          field: `${PAGE}.f1_23[0]`,
        },
      ],
    },
    {
      id: 'document',
      line: '6d',
      labelPrefix: { en: 'Document', es: 'Documento' },
      title: { en: 'What does that document say?', es: '¿Qué datos tiene ese documento?' },
      help: {
        en: 'Leave a number or date empty only if the document has none.',
        es: 'Deja vacío el número o la fecha solo si el documento no los tiene.',
      },
      inputs: [
        {
          key: 'documentIssuer',
          type: 'text',
          label: { en: 'Issued by', es: 'Emitido por' },
          isRequired: true,
          field: `${DOCUMENT}.f1_24[0]`,
        },
        {
          key: 'documentNumber',
          type: 'text',
          label: { en: 'Number', es: 'Número' },
          requiredWhen: { documentType: ['passport', 'license'] },
          field: `${DOCUMENT}.f1_25[0]`,
        },
        {
          key: 'documentExpiration',
          type: 'date',
          label: { en: 'Expiration date', es: 'Fecha de vencimiento' },
          requiredWhen: { documentType: ['passport', 'license'] },
          dateFormat: COMB_DATE_FORMAT,
          field: `${DOCUMENT}.f1_26[0]`,
        },
      ],
    },
    {
      id: 'entryDate',
      line: '6d',
      title: { en: 'Have they entered the US?', es: '¿Ha entrado a EE. UU.?' },
      help: {
        en: 'If so, give the date of the stay that the ITIN is for.',
        es: 'Si es así, pon la fecha de la estancia para la que se pide el ITIN.',
      },
      inputs: [
        {
          key: 'hasEntered',
          type: 'choice',
          label: { en: 'Entered the US', es: 'Entró a EE. UU.' },
          isRequired: true,
          options: [
            { value: 'yes', label: YES },
            {
              value: 'no',
              label: NO,
              // The field holds eight digits, so the words go just below it.
              placements: [
                {
                  kind: 'text',
                  pageIndex: 0,
                  x: 462,
                  y: 517,
                  content: '6d: Never entered the United States',
                  fontSize: 7,
                },
              ],
            },
          ],
        },
        {
          key: 'entryDate',
          type: 'date',
          label: { en: 'Date of entry into the US', es: 'Fecha de entrada a EE. UU.' },
          isRequired: true,
          when: { hasEntered: 'yes' },
          dateFormat: COMB_DATE_FORMAT,
          field: `${PAGE}.f1_27[0]`,
        },
      ],
    },
    {
      id: 'hasPreviousNumber',
      line: '6e',
      title: {
        en: 'Have they had an ITIN or IRSN before?',
        es: '¿Ha tenido antes un ITIN o un IRSN?',
      },
      help: {
        en: 'An IRSN is a temporary number from the IRS. For a renewal, the answer is yes.',
        es: 'Un IRSN es un número temporal del IRS. En una renovación, la respuesta es sí.',
      },
      inputs: [
        {
          key: 'hasPreviousNumber',
          type: 'choice',
          label: { en: 'Earlier ITIN or IRSN', es: 'ITIN o IRSN anterior' },
          isRequired: true,
          options: [
            {
              value: 'no',
              label: { en: 'No, or I don’t know', es: 'No, o no sé' },
              field: `${PAGE}.c1_12[0]`,
              onState: '1',
            },
            { value: 'yes', label: YES, field: `${PAGE}.c1_12[1]`, onState: '2' },
          ],
        },
      ],
    },
    {
      id: 'previousNumber',
      line: '6f',
      when: { hasPreviousNumber: 'yes' },
      labelPrefix: { en: 'Earlier number', es: 'Número anterior' },
      title: { en: 'Which number, and under what name?', es: '¿Qué número y con qué nombre?' },
      help: {
        en: 'List any further numbers on a separate sheet.',
        es: 'Si hay más números, anótalos en una hoja aparte.',
      },
      inputs: [
        {
          key: 'previousItin',
          type: 'itin',
          label: { en: 'ITIN', es: 'ITIN' },
          requiredWhen: { applicationType: 'renewal' },
          segments: [
            `${PAGE}.ITIN[0].f1_28[0]`,
            `${PAGE}.ITIN[0].f1_29[0]`,
            `${PAGE}.ITIN[0].f1_30[0]`,
          ],
        },
        {
          key: 'previousIrsn',
          type: 'ssn',
          label: { en: 'IRSN', es: 'IRSN' },
          requiredWhen: { applicationType: 'new', previousItin: '' },
          segments: [
            `${PAGE}.IRSN[0].f1_31[0]`,
            `${PAGE}.IRSN[0].f1_32[0]`,
            `${PAGE}.IRSN[0].f1_33[0]`,
          ],
        },
        {
          key: 'previousFirstName',
          type: 'text',
          label: FIRST_NAME,
          isRequired: true,
          defaultKey: 'firstName',
          field: `${PAGE}.f1_34[0]`,
        },
        {
          key: 'previousMiddleName',
          type: 'text',
          label: MIDDLE_NAME,
          defaultKey: 'middleName',
          field: `${PAGE}.f1_35[0]`,
        },
        {
          key: 'previousLastName',
          type: 'text',
          label: LAST_NAME,
          isRequired: true,
          defaultKey: 'lastName',
          field: `${PAGE}.f1_36[0]`,
        },
      ],
    },
    {
      id: 'institution',
      line: '6g',
      labelPrefix: { en: 'School or company', es: 'Escuela o empresa' },
      title: {
        en: 'Are they in the US to study or for business?',
        es: '¿Está en EE. UU. por estudios o por negocios?',
      },
      help: {
        en: 'Name the college, university or company. Leave these empty if there is none.',
        es: 'Indica la universidad o la empresa. Déjalos vacíos si no hay ninguna.',
      },
      inputs: [
        {
          key: 'institutionName',
          type: 'text',
          label: { en: 'Name', es: 'Nombre' },
          requiredWhen: { reason: 'student' },
          field: `${PAGE}.f1_37[0]`,
        },
        {
          key: 'institutionCity',
          type: 'text',
          label: { en: 'City and state', es: 'Ciudad y estado' },
          requiredWhen: { reason: 'student' },
          field: `${PAGE}.f1_38[0]`,
        },
        {
          key: 'lengthOfStay',
          type: 'text',
          label: { en: 'Length of stay', es: 'Duración de la estancia, en inglés' },
          example: '2 years',
          requiredWhen: { reason: 'student' },
          field: `${PAGE}.f1_39[0]`,
        },
      ],
    },
    {
      id: 'phone',
      section: SIGNATURE_AREA,
      title: { en: 'What number can the IRS call?', es: '¿A qué número puede llamar el IRS?' },
      help: {
        en: 'Include the country code if it is not a US number.',
        es: 'Incluye el código de país si no es un número de EE. UU.',
      },
      inputs: [
        {
          key: 'phone',
          type: 'phone',
          label: PHONE,
          detailKey: 'phone',
          field: `${PAGE}.f1_40[0]`,
        },
        {
          key: 'hasDelegate',
          type: 'checkbox',
          label: {
            en: 'Someone else will sign for the applicant',
            es: 'Otra persona firmará por el solicitante',
          },
        },
      ],
    },
    {
      id: 'delegate',
      section: SIGNATURE_AREA,
      when: { hasDelegate: true },
      labelPrefix: { en: 'Delegate', es: 'Delegado' },
      title: { en: 'Who signs for the applicant?', es: '¿Quién firma por el solicitante?' },
      help: {
        en: 'The W-7 instructions say who may sign and what they must attach.',
        es: 'Las instrucciones del W-7 indican quién puede firmar y qué debe adjuntar.',
      },
      inputs: [
        {
          key: 'delegateName',
          type: 'text',
          label: FULL_NAME,
          isRequired: true,
          field: `${PAGE}.f1_41[0]`,
        },
        {
          key: 'delegateRelationship',
          type: 'choice',
          label: { en: 'Relationship', es: 'Relación' },
          isRequired: true,
          options: [
            {
              value: 'parent',
              label: { en: 'Parent', es: 'Padre o madre' },
              field: `${PAGE}.c1_13[0]`,
              onState: '1',
            },
            {
              value: 'attorney',
              label: { en: 'Has power of attorney', es: 'Tiene un poder legal' },
              field: `${PAGE}.c1_13[1]`,
              onState: '2',
            },
            {
              value: 'guardian',
              label: { en: 'Court-appointed guardian', es: 'Tutor nombrado por un tribunal' },
              field: `${PAGE}.c1_13[2]`,
              onState: '3',
            },
          ],
        },
      ],
    },
  ],
  otherFields: [
    defineAgentField('f1_42[0]', { en: 'phone', es: 'teléfono' }),
    defineAgentField('f1_43[0]', { en: 'fax', es: 'fax' }),
    defineAgentField('f1_44[0]', { en: 'name and title', es: 'nombre y cargo' }),
    defineAgentField('f1_45[0]', { en: 'company', es: 'empresa' }),
    { ...defineAgentField('f1_46[0]', { en: 'EIN', es: 'EIN' }), isTin: true },
    defineAgentField('f1_47[0]', { en: 'PTIN', es: 'PTIN' }),
    defineAgentField('f1_48[0]', { en: 'office code', es: 'código de oficina' }),
  ],
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 0,
      rect: { x: 112, y: 652, width: 208, height: 19 },
      dateRect: { x: 326, y: 657, width: 90, height: 14 },
      dateParts: defineDateParts(657),
    },
    {
      signer: 'agent',
      pageIndex: 0,
      rect: { x: 148, y: 699, width: 172, height: 20 },
      dateRect: { x: 326, y: 705, width: 90, height: 14 },
      dateParts: defineDateParts(705),
    },
  ],
};
