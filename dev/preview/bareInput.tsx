import '../../global.css';
import './preview.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { generateSeededText } from '../../bench/seededBook';

// The font and the frame of the Chapter Writer's input with the keyboard up.
const INPUT_STYLE = { height: 374, margin: 20, fontFamily: 'Literata-Regular', fontSize: 18, lineHeight: 29 };

createRoot(document.getElementById('app') as HTMLElement).render(
  <TextInput multiline aria-label="Chapter draft" defaultValue={generateSeededText(8_000)} style={INPUT_STYLE} />,
);
