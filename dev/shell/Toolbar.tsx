import {
  OPTION_VALUES,
  requestReset,
  setOption,
  useOptions,
  type OptionName,
} from '../options';

const OPTION_NAMES = Object.keys(OPTION_VALUES) as OptionName[];

export function Toolbar() {
  const options = useOptions();
  return (
    <aside className="toolbar" aria-label="Preview controls">
      <strong>Porchlight preview</strong>
      {OPTION_NAMES.map(name => (
        <div key={name}>
          <label htmlFor={name}>{name.replace(/[A-Z]/g, ' $&')}</label>
          <select
            id={name}
            value={options[name]}
            onChange={event => setOption(name, event.target.value)}>
            {OPTION_VALUES[name].map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </div>
      ))}
      <button type="button" onClick={requestReset}>
        Reset data
      </button>
    </aside>
  );
}
