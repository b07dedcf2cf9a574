/** The native projects name classes and files after these, so the config and the code share them. */
export const WIDGET_NAMES = { widget: 'PorchWidget', activity: 'PorchActivity' } as const;
