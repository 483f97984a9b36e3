import { useEffect, useMemo, useState } from 'react';
import {
  findMissingCharacters,
  loadHandwritingFonts,
  traceText,
} from '../../fonts/handwriting-fonts';
import { listInitials } from '../../model/signatures';
import { normalizeLine } from '../../model/text-normalization';
import { useServices } from '../../services/services-context';

function useHandwritingFonts(isEnabled) {
  const { assetReader } = useServices();
  const [fonts, setFonts] = useState(null);
  const [error, setError] = useState(null);
  const shouldLoad = isEnabled && fonts === null && error === null;

  useEffect(() => {
    if (shouldLoad) {
      loadHandwritingFonts(assetReader).then(setFonts, setError);
    }
  }, [assetReader, shouldLoad]);

  return { fonts, error, retryLoading: () => setError(null) };
}

function traceName(fonts, name) {
  const samples = [];
  const missingCharacters = new Set();
  for (const { id, font } of fonts) {
    const missingInFont = findMissingCharacters(font, name);
    missingInFont.forEach(character => missingCharacters.add(character));
    const outline = missingInFont.length === 0 ? traceText(font, name) : null;
    if (outline) {
      samples.push({ id, outline });
    }
  }
  return { samples, missingCharacters: [...missingCharacters] };
}

/**
 * Holds the typed text of each kind, and its outline in each font that has all of its characters.
 * The fonts load when isEnabled first becomes true.
 */
export function useTypedName({ kind, initialName, isEnabled }) {
  const { fonts, error, retryLoading } = useHandwritingFonts(isEnabled);
  const [fontId, setFontId] = useState(null);
  const [textsByKind, setTextsByKind] = useState({
    signature: initialName,
    initials: listInitials(initialName).join(''),
  });
  const text = textsByKind[kind];
  const { samples, missingCharacters } = useMemo(
    () => traceName(fonts ?? [], normalizeLine(text)),
    [fonts, text],
  );

  return {
    text,
    setText: nextText => setTextsByKind({ ...textsByKind, [kind]: nextText }),
    samples,
    selectedSample: samples.find(sample => sample.id === fontId) ?? samples[0],
    setFontId,
    missingCharacters,
    isLoading: fonts === null && error === null,
    error,
    retryLoading,
  };
}
