import { defineMessages } from './messages';

export const navigation = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
