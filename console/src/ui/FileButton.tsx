import { Upload } from 'lucide-react';
import { buttonLook } from './Button';

interface FileButtonProps {
  label: string;
  accept: string;
  disabled?: boolean;
  onChoose(file: File): void;
}

export function FileButton({ label, accept, disabled, onChoose }: FileButtonProps) {
  const states =
    'outline-2 outline-offset-2 outline-brand has-[:focus-visible]:outline has-[:disabled]:opacity-50';
  return (
    <label className={buttonLook('secondary', `relative cursor-pointer ${states}`)}>
      <Upload size={18} /> {label}
      <input
        type="file"
        className="sr-only"
        accept={accept}
        disabled={disabled}
        onChange={({ target }) => {
          if (target.files?.[0]) onChoose(target.files[0]);
          // So that the same file, once corrected, can be chosen again.
          target.value = '';
        }}
      />
    </label>
  );
}
