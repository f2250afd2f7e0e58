import { useEffect, useState, type ReactElement } from 'react';
import { TextField } from './TextField';

const TYPING_PAUSE_MS = 250;

interface Props {
  label: string;
  placeholder: string;
  /** Called once the driver pauses. It must be the same function at each render. */
  onSearch(text: string): void;
}

/** For a search that reads the disk or the network. A keystroke draws only this field again. */
export function SearchField({ onSearch, ...words }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, typed]);
  return (
    <TextField
      {...words}
      value={typed}
      onChangeText={setTyped}
      inputMode="search"
      autoCorrect={false}
      maxLength={100}
    />
  );
}
