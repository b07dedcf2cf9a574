import { defineMessages } from './messages';

export const widget = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
