export default function ClockPicker({ mode, label, value, onChange, style }) {
  const { paddingHorizontal, paddingVertical, ...shared } = style;
  const css = { boxSizing: 'border-box', width: '100%', borderStyle: 'solid', colorScheme: 'dark' };
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...shared, ...css, paddingInline: paddingHorizontal, paddingBlock: paddingVertical }}
    />
  );
}
