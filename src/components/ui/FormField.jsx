import { useController } from 'react-hook-form';

/**
 * Connects a field `component` to the field `name` of a react-hook-form `form`. With `nextName`,
 * the keyboard's Return key moves to that field.
 */
export function FormField({ form, name, nextName, component: Field, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKeyProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  const { ref, value, onChange, onBlur } = field;

  return (
    <Field
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...props}
    />
  );
}
