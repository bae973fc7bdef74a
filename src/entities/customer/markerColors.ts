const LIGHT_TEXT = '#FFFFFF';
const DARK_TEXT = '#16202E';

export const DEFAULT_MARKER_COLOR = {
  name: 'Blue',
  value: '#2569E0',
  textColor: LIGHT_TEXT,
};

export const MARKER_COLORS = [
  {name: 'Red', value: '#D92D3A', textColor: LIGHT_TEXT},
  {name: 'Orange', value: '#F58220', textColor: DARK_TEXT},
  {name: 'Yellow', value: '#E8C81E', textColor: DARK_TEXT},
  {name: 'Green', value: '#1A8544', textColor: LIGHT_TEXT},
  {name: 'Teal', value: '#08808C', textColor: LIGHT_TEXT},
  DEFAULT_MARKER_COLOR,
  {name: 'Purple', value: '#7F4FD9', textColor: LIGHT_TEXT},
  {name: 'Pink', value: '#C92F82', textColor: LIGHT_TEXT},
];

export function getMarkerColor(value: string) {
  return (
    MARKER_COLORS.find(color => color.value === value) ?? DEFAULT_MARKER_COLOR
  );
}
