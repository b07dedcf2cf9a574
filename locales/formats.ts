import { defineMessages } from './messages';

export const formats = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
