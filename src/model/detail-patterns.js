// What forms call each detail, in English and Spanish, as folded words. Order matters: a phrase
// that an earlier pattern matches is removed, so "business name" does not also count as "name".
export const DETAIL_PATTERNS = [
  ['email', /\b(e ?mail( address)?|(direccion de )?correo( electronico)?)\b/],
  [
    'foreignTin',
    /\b(foreign (tin|tax id\w*( number)?)|ftin|rfc|nif|identificacion tributaria extranjera)\b/,
  ],
  [
    'ein',
    /\b(f?ein|employer id\w*( number)?|federal (tax )?id|identificacion (del empleador|patronal))\b/,
  ],
  ['ssn', /\b(ssn|itin|soc(ial)? sec(urity)?|seguro social)\b/],
  ['tin', /\b(tin|tax(payer)? id\w*|identificacion (del contribuyente|fiscal|tributaria))\b/],
  ['birthDate', /\b(date of birth|birth ?(date|day)|dob|fecha de nacimiento)\b/],
  [
    'citizenship',
    /\b((country of )?citizenship|nationality|(pais de )?(ciudadania|nacionalidad))\b/,
  ],
  ['phone', /\b((tele|cell ?)?phone|tel|mobile|cell|telefono|celular|movil)\b/],
  [
    'businessName',
    /\b((business|company|entity|organization|firm|trade) name|name of (the )?(business|company|organization)|dba|nombre (del negocio|de la (empresa|compania)|comercial)|razon social)\b|^(business|company|organization|empresa|negocio|compania)$/,
  ],
  ['name', /\b((full|legal|print(ed)?|first and last) name|nombre (completo|y apellidos?))\b/],
  ['firstName', /\b((first|given) ?name|fname|primer nombre|nombre de pila)\b/],
  ['lastName', /\b((last|family) ?name|lname|surname|apellidos?)\b/],
  ['name', /\b((full)?name|nombre)\b/],
  [
    'cityStateZip',
    /\b(city\b.*\b(state|st)\b.*\b(zip|postal)|ciudad\b.*\bestado\b.*\b(zip|codigo postal))/,
  ],
  ['address2', /\b(addr(ess)? (line )?2|apt|apartment|suite|unit|apto|apartamento|departamento)\b/],
  ['address1', /\baddr(ess)? (line )?1\b/],
  ['street', /\b(addr(ess)?|street|direccion|domicilio|calle)\b/],
  ['city', /\b(city|town|ciudad|localidad|municipio)\b/],
  ['state', /\b(state|province|estado(?! civil)|provincia)\b/],
  ['zip', /\b(zip ?(code)?|post(al)? ?code|codigo postal)\b/],
  ['country', /\b(country|pais)\b/],
];
