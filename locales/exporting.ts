import { defineMessages } from './messages';

export const exporting = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
