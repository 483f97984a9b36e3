export const YES = { en: 'Yes', es: 'Sí' };
export const NO = { en: 'No', es: 'No' };
export const SOMETHING_ELSE = { en: 'Something else', es: 'Otra opción' };
export const SIGNATURE_AREA = { en: 'Signature area', es: 'Área de firma' };

export const FULL_NAME = { en: 'Full name', es: 'Nombre completo' };
export const BUSINESS_NAME = { en: 'Legal name of the business', es: 'Nombre legal del negocio' };
export const SSN = { en: 'SSN or ITIN', es: 'SSN o ITIN' };
export const EIN = { en: 'EIN', es: 'EIN' };
export const PHONE = { en: 'Phone', es: 'Teléfono' };
export const FAX = { en: 'Fax', es: 'Fax' };
export const SIGNER_NAME = { en: 'Name of the signer', es: 'Nombre de quien firma' };
export const SIGNER_TITLE = { en: 'Title of the signer', es: 'Cargo de quien firma' };
export const BIRTH_DATE = { en: 'Date of birth', es: 'Fecha de nacimiento' };
export const FOREIGN_TIN = { en: 'Foreign tax ID', es: 'Número tributario extranjero' };
export const ANY_TIN = { en: 'SSN, ITIN or EIN', es: 'SSN, ITIN o EIN' };
export const DAYTIME_PHONE = { en: 'Daytime phone', es: 'Teléfono durante el día' };
