import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/text-field';
import { getExportFileName } from '../../model/file-names';

/** Holds its own text, because a sheet's portal delivers new props too late for a text input. */
export function FileNameField({ title, initialName, onChangeName }) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const fileName = getExportFileName(name, title);

  function handleChange(text) {
    setName(text);
    onChangeName(text);
  }

  return (
    <TextField
      label={t('export.fileName')}
      value={name}
      onChangeText={handleChange}
      suffix=".pdf"
      hint={fileName !== `${name.trim()}.pdf` && t('export.savedAs', { fileName })}
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
    />
  );
}
