import { ADDRESS_LABELS, defineAddressParts } from './address-inputs';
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
import { DAYTIME_PHONE, EIN, FULL_NAME, SIGNER_NAME, SIGNER_TITLE } from './common-text';
import { defineRepeatingGroup } from './repeating-group';

const PAGE_1 = 'topmostSubform[0].Page1[0]';
const PAGE_2 = 'topmostSubform[0].Page2[0]';
const REPRESENTATIVE_NUMBERS = [1, 2, 3, 4];

const REPRESENTATIVE_ROWS = REPRESENTATIVE_NUMBERS.map(number => ({
  name: `${PAGE_1}.RepresentativesName${number}[0]`,
  address: `${PAGE_1}.RepresentativesAddress${number}[0]`,
  cafNumber: `${PAGE_1}.CAFNumber${number}[0]`,
  ptin: `${PAGE_1}.PTIN${number}[0]`,
  phone: `${PAGE_1}.TelephoneNo${number}[0]`,
  fax: `${PAGE_1}.FaxNo${number}[0]`,
  // The IRS sends notices to only two representatives.
  notices: number <= 2 ? `${PAGE_1}.SentCopies${number}[0]` : undefined,
  newAddress: `${PAGE_1}.NewAddress${number}[0]`,
  newPhone: `${PAGE_1}.NewTelephoneNo${number}[0]`,
  newFax: `${PAGE_1}.NewFaxNo${number}[0]`,
}));

const MATTER_ROWS = [1, 2, 3].map(number => ({
  description: `${PAGE_1}.Table_Line3[0].BodyRow${number}[0].Description${number}[0]`,
  formNumber: `${PAGE_1}.Table_Line3[0].BodyRow${number}[0].TaxForm${number}[0]`,
  periods: `${PAGE_1}.Table_Line3[0].BodyRow${number}[0].Years${number}[0]`,
}));

// Part II is the representatives' own declaration, so the wizard does not ask it.
const DECLARATION_COLUMNS = {
  Designation: { en: 'designation letter', es: 'letra de designación' },
  Jurisdiction: { en: 'licensing jurisdiction', es: 'jurisdicción de la licencia' },
  Bar: { en: 'license or enrollment number', es: 'número de licencia o inscripción' },
  Date: { en: 'date signed', es: 'fecha de firma' },
};

const getDeclarationField = (column, number) =>
  `${PAGE_2}.Table_PartII[0].BodyRow${number}[0].${column}${number}[0]`;

export const FORM_2848 = {
  questions: [
    TAXPAYER_TYPE_QUESTION,
    {
      id: 'taxpayer',
      line: '1',
      describesFiler: true,
      labelPrefix: { en: 'Taxpayer', es: 'Contribuyente' },
      ...TAXPAYER_WORDING,
      inputs: [
        {
          key: 'taxpayerName',
          type: 'join',
          label: { en: 'Name', es: 'Nombre' },
          identifiesFiler: true,
          field: `${PAGE_1}.TaxpayerName[0]`,
          parts: TAXPAYER_NAME_PARTS,
        },
        {
          key: 'taxpayerAddress',
          type: 'join',
          label: ADDRESS_LABELS.address,
          detailKey: 'fullAddress',
          field: `${PAGE_1}.TaxpayerAddress[0]`,
          parts: defineAddressParts({ keyPrefix: 'taxpayer', isOwn: true }),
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
          key: 'personalTinType',
          type: 'choice',
          label: { en: 'Kind of number', es: 'Tipo de número' },
          isRequired: true,
          assumesFirstOption: true,
          detailKey: 'personalTinType',
          when: IS_INDIVIDUAL,
          options: [
            {
              value: 'ssn',
              label: { en: 'Social Security number', es: 'Número de Seguro Social' },
            },
            {
              value: 'itin',
              label: {
                en: 'Individual taxpayer ID (ITIN)',
                es: 'Número de identificación personal (ITIN)',
              },
            },
          ],
        },
        {
          key: 'ssn',
          type: 'ssn',
          label: { en: 'SSN', es: 'SSN' },
          isRequired: true,
          detailKey: 'ssn',
          when: { personalTinType: 'ssn' },
          field: `${PAGE_1}.TaxpayerIDSSN[0]`,
        },
        {
          key: 'itin',
          type: 'itin',
          label: { en: 'ITIN', es: 'ITIN' },
          isRequired: true,
          detailKey: 'ssn',
          when: { personalTinType: 'itin' },
          field: `${PAGE_1}.TaxpayerIDITIN[0]`,
        },
        {
          key: 'ein',
          type: 'ein',
          label: EIN,
          isRequired: true,
          detailKey: 'ein',
          when: IS_BUSINESS,
          field: `${PAGE_1}.TaxpayerIDEIN[0]`,
        },
        {
          key: 'proprietorEin',
          type: 'ein',
          label: { en: 'EIN of a sole proprietor', es: 'EIN del dueño único' },
          when: IS_INDIVIDUAL,
          field: `${PAGE_1}.TaxpayerIDEIN[0]`,
        },
        {
          key: 'phone',
          type: 'phone',
          label: DAYTIME_PHONE,
          detailKey: 'phone',
          field: `${PAGE_1}.TaxpayerTelephone[0]`,
        },
        {
          key: 'planNumber',
          type: 'text',
          label: PLAN_NUMBER,
          field: `${PAGE_1}.TaxpayerPlanNumber[0]`,
        },
      ],
    },
    ...defineRepeatingGroup({
      name: 'representative',
      label: { en: 'Representative', es: 'Representante' },
      addLabel: { en: 'Add another representative', es: 'Agregar a otro representante' },
      rows: REPRESENTATIVE_ROWS,
      defineQuestions: (fields, keyPrefix) => [
        {
          id: 'representative',
          line: '2',
          title: { en: 'Who will represent you?', es: '¿Quién te va a representar?' },
          help: {
            en: 'A person who may practice before the IRS. They complete and sign Part II themselves.',
            es: 'Una persona autorizada para ejercer ante el IRS. Ella misma llena y firma la Parte II.',
          },
          inputs: [
            {
              key: `${keyPrefix}_name`,
              type: 'text',
              label: FULL_NAME,
              isRequired: true,
              field: fields.name,
            },
            {
              key: `${keyPrefix}_address`,
              type: 'join',
              label: ADDRESS_LABELS.address,
              field: fields.address,
              parts: defineAddressParts({ keyPrefix }),
            },
          ],
        },
        {
          id: 'representativeContact',
          line: '2',
          ...CONTACT_WORDING,
          inputs: defineContactInputs(keyPrefix, fields),
        },
      ],
    }),
    ...defineRepeatingGroup({
      name: 'matter',
      label: { en: 'Matter', es: 'Asunto' },
      addLabel: { en: 'Add another matter', es: 'Agregar otro asunto' },
      rows: MATTER_ROWS,
      defineQuestions: (fields, keyPrefix) => [
        {
          id: 'matter',
          line: '3',
          title: { en: 'What may they handle?', es: '¿De qué puede encargarse?' },
          help: {
            en: 'Name the matter and list the years. The IRS returns a form that says “All years”.',
            es: 'Escribe el asunto en inglés y enumera los años. El IRS devuelve el formulario si dice “todos los años”.',
          },
          inputs: [
            {
              key: `${keyPrefix}_description`,
              type: 'text',
              label: { en: 'Description', es: 'Descripción' },
              example: 'Income',
              isRequired: true,
              field: fields.description,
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
              field: fields.periods,
            },
          ],
        },
      ],
    }),
    {
      id: 'specificUse',
      line: '4',
      title: {
        en: 'Is this for a one-time, specific use?',
        es: '¿Es para un uso único y específico?',
      },
      help: {
        en: 'For example, a request for a private letter ruling. Your representative can tell you.',
        es: 'Por ejemplo, para pedir una resolución por carta privada. Tu representante puede decírtelo.',
      },
      inputs: [
        {
          key: 'isSpecificUse',
          type: 'checkbox',
          label: SPECIFIC_USE,
          field: `${PAGE_1}.SpecificUse[0]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'additionalActs',
      line: '5a',
      title: { en: 'What else may they do?', es: '¿Qué más puede hacer?' },
      help: {
        en: 'They get none of these powers unless you check it.',
        es: 'No tendrá ninguna de estas facultades si no la marcas.',
      },
      inputs: [
        {
          key: 'allowsServiceProvider',
          type: 'checkbox',
          label: SERVICE_PROVIDER_ACCESS,
          field: `${PAGE_1}.AccessRecords[0]`,
          onState: '1',
        },
        {
          key: 'allowsDisclosure',
          type: 'checkbox',
          label: {
            en: 'Allow disclosure to third parties',
            es: 'Autorizar la divulgación a terceros',
          },
          field: `${PAGE_1}.AuthorizeDisclosure[0]`,
          onState: '1',
        },
        // The misspelling is in the IRS's field name.
        {
          key: 'allowsSubstitution',
          type: 'checkbox',
          label: {
            en: 'Substitute or add representatives',
            es: 'Sustituir o agregar representantes',
          },
          field: `${PAGE_1}.SubtituteOrAdd[0]`,
          onState: '1',
        },
        {
          key: 'allowsSigningReturn',
          type: 'checkbox',
          label: { en: 'Sign a tax return', es: 'Firmar una declaración' },
          field: `${PAGE_1}.SignReturn[0]`,
          onState: '1',
        },
        {
          key: 'actDetails',
          type: 'text',
          label: {
            en: 'Statement for the acts above',
            es: 'Declaración sobre esos actos, en inglés',
          },
          requiredWhen: { allowsSigningReturn: true },
          lines: [
            `${PAGE_1}.AdditionalActs1[0]`,
            `${PAGE_1}.AdditionalActs2[0]`,
            `${PAGE_1}.AdditionalActs3[0]`,
          ],
        },
        {
          key: 'allowsOtherActs',
          type: 'checkbox',
          label: { en: 'Other acts', es: 'Otros actos' },
          field: `${PAGE_1}.OtherActs[0]`,
          onState: '1',
        },
        {
          key: 'otherActs',
          type: 'text',
          label: {
            en: 'Other acts that you authorize',
            es: 'Otros actos que autorizas, en inglés',
          },
          isRequired: true,
          when: { allowsOtherActs: true },
          lines: [`${PAGE_1}.OtherActs1[0]`, `${PAGE_1}.OtherActs2[0]`],
        },
      ],
    },
    {
      id: 'deletions',
      line: '5b',
      title: { en: 'Is there anything they may not do?', es: '¿Hay algo que no deba hacer?' },
      help: {
        en: 'They can never cash or redirect your refund. List any other limits.',
        es: 'Nunca podrá cobrar ni desviar tu reembolso. Escribe en inglés cualquier otro límite.',
      },
      inputs: [
        {
          key: 'deletions',
          type: 'text',
          label: { en: 'Acts that you do not authorize', es: 'Actos que no autorizas' },
          lines: [`${PAGE_2}.SpecificDeletions1[0]`, `${PAGE_2}.SpecificDeletions2[0]`],
        },
      ],
    },
    {
      id: 'retention',
      line: '6',
      title: {
        en: 'Should an earlier power of attorney stay?',
        es: '¿Quieres conservar un poder anterior?',
      },
      help: {
        en: 'This form revokes earlier ones for the same matters and years, unless you check this and attach a copy of each that you keep.',
        es: 'Este formulario revoca los anteriores para los mismos asuntos y años, salvo que marques esto y adjuntes una copia de cada uno que conserves.',
      },
      inputs: [
        {
          key: 'retainsEarlier',
          type: 'checkbox',
          label: { en: 'Keep earlier powers of attorney', es: 'Conservar poderes anteriores' },
          field: `${PAGE_2}.RetentionRevocation[1]`,
          onState: '1',
        },
      ],
    },
    {
      id: 'signer',
      line: '7',
      ...SIGNER_WORDING,
      inputs: [
        {
          key: 'signerName',
          type: 'text',
          label: SIGNER_NAME,
          isRequired: true,
          defaultKey: 'name',
          detailKey: 'name',
          field: `${PAGE_2}.PrintName[0]`,
        },
        {
          key: 'signerTitle',
          type: 'text',
          label: SIGNER_TITLE,
          requiredWhen: IS_BUSINESS,
          field: `${PAGE_2}.Title[0]`,
        },
        {
          key: 'signedEntityName',
          type: 'text',
          label: { en: 'Name of the business on line 1', es: 'Nombre del negocio de la línea 1' },
          isRequired: true,
          defaultKey: 'entityName',
          detailKey: 'businessName',
          when: IS_BUSINESS,
          field: `${PAGE_2}.PrintNameTaxpayer[0]`,
        },
      ],
    },
  ],
  otherFields: REPRESENTATIVE_NUMBERS.flatMap(number =>
    Object.entries(DECLARATION_COLUMNS).map(([column, { en, es }]) => ({
      field: getDeclarationField(column, number),
      label: { en: `Representative ${number}: ${en}`, es: `Representante ${number}: ${es}` },
      isDate: column === 'Date',
    })),
  ),
  signatureLines: [
    {
      signer: 'filer',
      pageIndex: 1,
      rect: { x: 36, y: 216, width: 223, height: 24 },
      dateRect: { x: 274, y: 225, width: 72, height: 15 },
    },
    ...REPRESENTATIVE_NUMBERS.map(number => ({
      signer: 'representative',
      pageIndex: 1,
      rect: { x: 298, y: 601 + 24 * number, width: 218, height: 22 },
      dateFieldName: getDeclarationField('Date', number),
    })),
  ],
};
