import { defineMessages } from './messages';

export const settings = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
