import { defineMessages } from './messages';

export const history = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
