import { defineMessages } from './messages';

export const onboarding = defineMessages({
  en: {
    step: 'Step {{step}} of {{steps}}',
    welcome: 'Welcome to Porch',
    promise:
      'A quiet place for your system. What you write stays on this device: no account, no server.',
    where: 'Where are you?',
    buttonStays:
      'The round button at the bottom right opens crisis lines for your country. It is always in that place.',
    begin: 'How do you want to begin?',
    createDetail: 'A name is all it takes.',
    import: 'Import from another app',
    importDetail: 'Simply Plural, PluralKit, Octocon, a Porch export and more.',
    skip: 'Skip for now',
    skipDetail: 'Have a look around first.',
    onlyHere:
      'Everything stays on this device, so it is lost if the device is. Now and then, make an export in Settings and keep it somewhere else.',
  },
  es: {
    step: 'Paso {{step}} de {{steps}}',
    welcome: 'Te damos la bienvenida a Porch',
    promise:
      'Un lugar tranquilo para tu sistema. Lo que escribas se queda en este dispositivo: sin cuenta ni servidor.',
    where: '¿Dónde estás?',
    buttonStays:
      'El botón redondo de abajo a la derecha abre las líneas de crisis de tu país. Siempre está en ese lugar.',
    begin: '¿Cómo quieres empezar?',
    createDetail: 'Basta con un nombre.',
    import: 'Importar de otra app',
    importDetail: 'Simply Plural, PluralKit, Octocon, una exportación de Porch y más.',
    skip: 'Omitir por ahora',
    skipDetail: 'Echa un vistazo primero.',
    onlyHere:
      'Todo queda en este dispositivo, así que se pierde si lo pierdes. De vez en cuando, haz una exportación en Ajustes y guárdala en otro lugar.',
  },
  de: {
    step: 'Schritt {{step}} von {{steps}}',
    welcome: 'Willkommen bei Porch',
    promise:
      'Ein ruhiger Ort für dein System. Was du schreibst, bleibt auf diesem Gerät: kein Konto, kein Server.',
    where: 'Wo bist du?',
    buttonStays:
      'Die runde Taste unten rechts öffnet die Krisentelefone deines Landes. Sie ist immer an dieser Stelle.',
    begin: 'Wie möchtest du anfangen?',
    createDetail: 'Ein Name genügt.',
    import: 'Aus einer anderen App importieren',
    importDetail: 'Simply Plural, PluralKit, Octocon, ein Porch-Export und mehr.',
    skip: 'Erst einmal überspringen',
    skipDetail: 'Schau dich zuerst um.',
    onlyHere:
      'Alles bleibt auf diesem Gerät und geht mit ihm verloren. Erstelle ab und zu in den Einstellungen einen Export und bewahre ihn woanders auf.',
  },
  fr: {
    step: 'Étape {{step}} sur {{steps}}',
    welcome: 'Bienvenue sur Porch',
    promise:
      'Un endroit calme pour ton système. Ce que tu écris reste sur cet appareil : ni compte, ni serveur.',
    where: 'Où es-tu ?',
    buttonStays:
      'Le bouton rond en bas à droite ouvre les lignes d’écoute de ton pays. Il est toujours à cet endroit.',
    begin: 'Comment veux-tu commencer ?',
    createDetail: 'Un nom suffit.',
    import: 'Importer depuis une autre appli',
    importDetail: 'Simply Plural, PluralKit, Octocon, un export Porch et d’autres.',
    skip: 'Passer pour l’instant',
    skipDetail: 'Fais d’abord un tour.',
    onlyHere:
      'Tout reste sur cet appareil : s’il est perdu, tout l’est aussi. De temps en temps, fais un export dans Réglages et garde-le ailleurs.',
  },
  'pt-BR': {
    step: 'Passo {{step}} de {{steps}}',
    welcome: 'Boas-vindas ao Porch',
    promise:
      'Um lugar tranquilo para o seu sistema. O que você escreve fica neste aparelho: sem conta, sem servidor.',
    where: 'Onde você está?',
    buttonStays:
      'O botão redondo no canto inferior direito abre as linhas de apoio do seu país. Ele fica sempre nesse lugar.',
    begin: 'Como você quer começar?',
    createDetail: 'Basta um nome.',
    import: 'Importar de outro app',
    importDetail: 'Simply Plural, PluralKit, Octocon, uma exportação do Porch e mais.',
    skip: 'Pular por enquanto',
    skipDetail: 'Dê uma olhada primeiro.',
    onlyHere:
      'Tudo fica neste aparelho e se perde junto com ele. De vez em quando, faça uma exportação nas configurações e guarde-a em outro lugar.',
  },
});
