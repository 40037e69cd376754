export * from './metrics';
export * from './palettes';
export * from './toneColors';
export * from './typesetting';
export * from './typography';
export * from './useNavigationTheme';
export * from './usePalette';
export * from './useStyles';
