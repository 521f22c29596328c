const light = {
  ground: '#F7F5F0',
  card: '#FFFFFF',
  sunken: '#EEEBE3',
  line: '#E3DFD5',
  border: '#83897F',
  scrim: '#00000066',
  text: '#1B211D',
  muted: '#59615B',
  action: '#14573D',
  onAction: '#FFFFFF',
  actionTint: '#E2EFE7',
  caution: '#845200',
  cautionTint: '#FBEFD5',
  risk: '#B0261E',
  riskTint: '#FBE6E3',
  weight: '#6A4FB8',
  bp: '#A8357A',
  glucose: '#1D66B3',
  medication: '#0B7078',
  diet: '#55701A',
  activity: '#3F4FB0',
};

export type Colors = typeof light;
export type Color = keyof Colors;

const dark: Colors = {
  ground: '#121513',
  card: '#1D221F',
  sunken: '#282E2A',
  line: '#333A36',
  border: '#7C867F',
  scrim: '#000000AA',
  text: '#EEF1EC',
  muted: '#A7B0A9',
  action: '#7BD0A4',
  onAction: '#0B2519',
  actionTint: '#1C382A',
  caution: '#F0BE62',
  cautionTint: '#3A2E14',
  risk: '#FF9C92',
  riskTint: '#41201D',
  weight: '#B9A5F5',
  bp: '#F09BCB',
  glucose: '#8DBEF5',
  medication: '#6FD0D8',
  diet: '#B3D06E',
  activity: '#A6B1F7',
};

/** The colours of the app, the console and the store page. */
export const palettes = { light, dark };
