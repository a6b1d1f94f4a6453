import { useState } from 'react';
import { TextField } from '../../../components/ui/TextField';
import { getTypedTextError } from '../../../domain/typedText';

interface TypedTextFieldProps {
  label: string;
  placeholder?: string;
  multiline?: boolean;
  initialText: string;
  onSave: (text: string) => void;
}

/** Saves as the user types, except while the text is too long. */
export function TypedTextField({ initialText, onSave, ...props }: TypedTextFieldProps) {
  const [text, setText] = useState(initialText);
  function changeText(newText: string) {
    setText(newText);
    if (!getTypedTextError(newText)) onSave(newText.trim());
  }
  return (
    <TextField {...props} value={text} error={getTypedTextError(text)} onChangeText={changeText} />
  );
}
