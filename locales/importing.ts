import { defineMessages } from './messages';

export const importing = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
