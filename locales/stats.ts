import { defineMessages } from './messages';

export const stats = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
