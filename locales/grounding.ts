import { defineMessages } from './messages';

export const grounding = defineMessages({
  en: {
    intro: 'Pick whichever feels easiest. There is no wrong way, and you can stop at any time.',
    next: 'Next',
    previous: 'Previous',
    again: 'Go again',
    stepOf: 'Step {{step}} of {{total}}',
    senses: {
      title: '5-4-3-2-1',
      summary: 'Notice what is around you, one sense at a time',
      see: {
        lead: 'Five things you can see',
        text: 'Look around slowly. Name each one, aloud or inside. Ordinary things are just right.',
      },
      touch: {
        lead: 'Four things you can touch',
        text: 'A sleeve, the floor, the edge of this phone. Is it warm or cool? Rough or smooth?',
      },
      hear: {
        lead: 'Three things you can hear',
        text: 'Listen for sounds around you, near or far. If it’s quiet, tap on something.',
      },
      smell: {
        lead: 'Two things you can smell',
        text: 'The air, your clothes, something nearby. Or think of two smells that you like.',
      },
      taste: {
        lead: 'One thing you can taste',
        text: 'A sip of water is enough. Or think of a taste that you like.',
      },
    },
    breathing: {
      title: 'Paced breathing',
      summary: 'In for 4, hold for 4, out for 6',
      ready: 'When you’re ready',
      in: 'Breathe in',
      hold: 'Hold',
      out: 'Breathe out',
      start: 'Start',
      stop: 'Stop',
      hint: 'Keep it gentle. If this feels uncomfortable or makes you dizzy, breathe your own way or try another exercise.',
    },
    hereAndNow: {
      title: 'Here and now',
      summary: 'Find the day and the place again',
      day: {
        lead: 'Today is {{date}}',
        text: 'The time is {{time}}. Say the date slowly, with the year. It’s okay if it surprises you.',
      },
      place: {
        lead: 'Notice where you are',
        text: 'Indoors or outside? Where does the light come from? Describe the place in a few plain words.',
      },
      thing: {
        lead: 'Find something from the present',
        text: 'Look for one thing that belongs to your life now. This phone counts. Rest your eyes on it for a moment.',
      },
      inside: {
        lead: 'Pass it on inside',
        text: 'If you like, tell anyone who is listening what day it is and where you are. You don’t need to know who you are right now.',
      },
    },
    steady: {
      title: 'Something steady',
      summary: 'Small movements, with your eyes open',
      support: {
        lead: 'Notice what holds you up',
        text: 'A chair, a bed, the ground. Let it take a little more of your weight. Skip any step that doesn’t feel right.',
      },
      press: {
        lead: 'Press, then let go',
        text: 'Press your feet or hands gently against something solid. Count to three, and let go. Once more, if you like.',
      },
      hold: {
        lead: 'Hold something soft or smooth',
        text: 'A cushion, a sleeve, a blanket. Notice its weight, and follow its edge with a finger.',
      },
      move: {
        lead: 'Choose one small movement',
        text: 'Wiggle your fingers, roll your shoulders or turn your head. You decide when it starts and when it stops.',
      },
    },
    closing: {
      lead: 'Take your time',
      text: 'That was the last step. However you feel now is okay. Stay as long as you like.',
    },
  },
  es: {
    intro:
      'Elige el que te resulte más fácil. No hay forma de hacerlo mal y puedes parar cuando quieras.',
    next: 'Siguiente',
    previous: 'Anterior',
    again: 'Repetir',
    stepOf: 'Paso {{step}} de {{total}}',
    senses: {
      title: '5-4-3-2-1',
      summary: 'Nota lo que te rodea, un sentido cada vez',
      see: {
        lead: 'Cinco cosas que puedas ver',
        text: 'Mira despacio a tu alrededor. Nombra cada una, en voz alta o por dentro. Las cosas corrientes sirven.',
      },
      touch: {
        lead: 'Cuatro cosas que puedas tocar',
        text: 'Una manga, el suelo, el borde de este teléfono. ¿Es tibio o fresco? ¿Áspero o liso?',
      },
      hear: {
        lead: 'Tres cosas que puedas oír',
        text: 'Escucha los sonidos de alrededor, cercanos o lejanos. Si hay silencio, da golpecitos a algo.',
      },
      smell: {
        lead: 'Dos cosas que puedas oler',
        text: 'El aire, tu ropa, algo cercano. O piensa en dos olores que te gusten.',
      },
      taste: {
        lead: 'Una cosa que puedas saborear',
        text: 'Basta un sorbo de agua. O piensa en un sabor que te guste.',
      },
    },
    breathing: {
      title: 'Respiración pausada',
      summary: 'Inhala 4, sostén 4, exhala 6',
      ready: 'Cuando quieras',
      in: 'Inhala',
      hold: 'Sostén',
      out: 'Exhala',
      start: 'Empezar',
      stop: 'Parar',
      hint: 'Hazlo con suavidad. Si te incomoda o te marea, respira a tu manera o prueba otro ejercicio.',
    },
    hereAndNow: {
      title: 'Aquí y ahora',
      summary: 'Vuelve a ubicar el día y el lugar',
      day: {
        lead: 'Hoy es {{date}}',
        text: 'El reloj marca {{time}}. Di la fecha despacio, con el año. No pasa nada si te sorprende.',
      },
      place: {
        lead: 'Fíjate en dónde estás',
        text: '¿Dentro o al aire libre? ¿De dónde viene la luz? Describe el lugar con pocas palabras sencillas.',
      },
      thing: {
        lead: 'Busca algo del presente',
        text: 'Busca una cosa que sea de tu vida de ahora. Este teléfono cuenta. Posa la mirada en ella un momento.',
      },
      inside: {
        lead: 'Compártelo por dentro',
        text: 'Si quieres, dile a quien esté escuchando qué día es y dónde estás. No hace falta que sepas quién eres ahora mismo.',
      },
    },
    steady: {
      title: 'Algo firme',
      summary: 'Movimientos pequeños, con los ojos abiertos',
      support: {
        lead: 'Nota lo que te sostiene',
        text: 'Una silla, una cama, el suelo. Deja que cargue un poco más de tu peso. Sáltate cualquier paso que no te siente bien.',
      },
      press: {
        lead: 'Presiona y suelta',
        text: 'Presiona con suavidad los pies o las manos contra algo firme. Cuenta hasta tres y suelta. Otra vez, si quieres.',
      },
      hold: {
        lead: 'Sostén algo suave o liso',
        text: 'Un cojín, una manga, una manta. Nota su peso y recorre su borde con un dedo.',
      },
      move: {
        lead: 'Elige un movimiento pequeño',
        text: 'Mueve los dedos, gira los hombros o vuelve la cabeza. Tú decides cuándo empieza y cuándo termina.',
      },
    },
    closing: {
      lead: 'Tómate tu tiempo',
      text: 'Ese fue el último paso. Te sientas como te sientas, está bien. Quédate el tiempo que quieras.',
    },
  },
  de: {
    intro:
      'Nimm, was sich am leichtesten anfühlt. Du kannst nichts falsch machen und jederzeit aufhören.',
    next: 'Weiter',
    previous: 'Schritt zurück',
    again: 'Noch einmal',
    stepOf: 'Schritt {{step}} von {{total}}',
    senses: {
      title: '5-4-3-2-1',
      summary: 'Nimm deine Umgebung wahr, Sinn für Sinn',
      see: {
        lead: 'Fünf Dinge, die du siehst',
        text: 'Schau dich langsam um. Benenne jedes, laut oder innerlich. Alltägliches ist genau richtig.',
      },
      touch: {
        lead: 'Vier Dinge, die du spürst',
        text: 'Ein Ärmel, der Boden, der Rand dieses Handys. Warm oder kühl? Rau oder glatt?',
      },
      hear: {
        lead: 'Drei Dinge, die du hörst',
        text: 'Lausche auf Geräusche um dich herum, nah oder fern. Wenn es still ist, klopf auf etwas.',
      },
      smell: {
        lead: 'Zwei Dinge, die du riechst',
        text: 'Die Luft, deine Kleidung, etwas in der Nähe. Oder denk an zwei Düfte, die du magst.',
      },
      taste: {
        lead: 'Etwas, das du schmeckst',
        text: 'Ein Schluck Wasser reicht. Oder denk an einen Geschmack, den du magst.',
      },
    },
    breathing: {
      title: 'Ruhig atmen',
      summary: '4 ein, 4 halten, 6 aus',
      ready: 'Wenn du so weit bist',
      in: 'Einatmen',
      hold: 'Halten',
      out: 'Ausatmen',
      start: 'Starten',
      stop: 'Anhalten',
      hint: 'Ganz sanft. Wenn es unangenehm ist oder dir schwindlig wird, atme auf deine Weise oder probier eine andere Übung.',
    },
    hereAndNow: {
      title: 'Hier und jetzt',
      summary: 'Finde Tag und Ort wieder',
      day: {
        lead: 'Heute ist {{date}}',
        text: 'Es ist {{time}}. Sag das Datum langsam, mit dem Jahr. Es ist in Ordnung, wenn es dich überrascht.',
      },
      place: {
        lead: 'Schau, wo du bist',
        text: 'Drinnen oder draußen? Woher kommt das Licht? Beschreib den Ort mit ein paar einfachen Worten.',
      },
      thing: {
        lead: 'Finde etwas aus der Gegenwart',
        text: 'Such etwas, das zu deinem heutigen Leben gehört. Dieses Handy zählt. Lass deinen Blick kurz darauf ruhen.',
      },
      inside: {
        lead: 'Gib es nach innen weiter',
        text: 'Wenn du magst, sag allen, die zuhören, welcher Tag ist und wo du bist. Du musst gerade nicht wissen, wer du bist.',
      },
    },
    steady: {
      title: 'Etwas Festes',
      summary: 'Kleine Bewegungen, mit offenen Augen',
      support: {
        lead: 'Spür, was dich trägt',
        text: 'Ein Stuhl, ein Bett, der Boden. Gib etwas mehr Gewicht ab. Lass jeden Schritt aus, der sich nicht gut anfühlt.',
      },
      press: {
        lead: 'Drücken, dann loslassen',
        text: 'Drück Füße oder Hände sanft gegen etwas Festes. Zähl bis drei und lass los. Noch einmal, wenn du magst.',
      },
      hold: {
        lead: 'Halte etwas Weiches oder Glattes',
        text: 'Ein Kissen, ein Ärmel, eine Decke. Spür das Gewicht und fahr mit einem Finger am Rand entlang.',
      },
      move: {
        lead: 'Wähle eine kleine Bewegung',
        text: 'Beweg die Finger, kreise die Schultern oder dreh den Kopf. Du bestimmst, wann es anfängt und wann es aufhört.',
      },
    },
    closing: {
      lead: 'Lass dir Zeit',
      text: 'Das war der letzte Schritt. Wie du dich jetzt auch fühlst, es ist in Ordnung. Bleib, so lange du magst.',
    },
  },
  fr: {
    intro:
      'Choisis ce qui te semble le plus simple. Il n’y a pas de mauvaise façon de faire, et tu peux arrêter quand tu veux.',
    next: 'Suivant',
    previous: 'Précédent',
    again: 'Recommencer',
    stepOf: 'Étape {{step}} sur {{total}}',
    senses: {
      title: '5-4-3-2-1',
      summary: 'Remarque ce qui t’entoure, un sens à la fois',
      see: {
        lead: 'Cinq choses que tu vois',
        text: 'Regarde lentement autour de toi. Nomme chacune, à voix haute ou dans ta tête. Les choses ordinaires vont très bien.',
      },
      touch: {
        lead: 'Quatre choses que tu peux toucher',
        text: 'Une manche, le sol, le bord de ce téléphone. C’est tiède ou frais ? Rugueux ou lisse ?',
      },
      hear: {
        lead: 'Trois choses que tu entends',
        text: 'Écoute les sons autour de toi, proches ou lointains. Si tout est calme, tapote quelque chose.',
      },
      smell: {
        lead: 'Deux odeurs que tu sens',
        text: 'L’air, tes vêtements, un objet proche. Ou pense à deux odeurs que tu aimes.',
      },
      taste: {
        lead: 'Une chose que tu peux goûter',
        text: 'Une gorgée d’eau suffit. Ou pense à un goût que tu aimes.',
      },
    },
    breathing: {
      title: 'Respiration lente',
      summary: 'Inspire sur 4, retiens sur 4, expire sur 6',
      ready: 'Quand tu veux',
      in: 'Inspire',
      hold: 'Retiens',
      out: 'Expire',
      start: 'Commencer',
      stop: 'Arrêter',
      hint: 'Vas-y doucement. Si c’est inconfortable ou que la tête te tourne, respire à ta façon ou essaie un autre exercice.',
    },
    hereAndNow: {
      title: 'Ici et maintenant',
      summary: 'Retrouve le jour et le lieu',
      day: {
        lead: 'Nous sommes le {{date}}',
        text: 'Il est {{time}}. Dis la date lentement, avec l’année. Ce n’est pas grave si elle te surprend.',
      },
      place: {
        lead: 'Remarque où tu es',
        text: 'Dedans ou dehors ? D’où vient la lumière ? Décris l’endroit en quelques mots simples.',
      },
      thing: {
        lead: 'Trouve un objet du présent',
        text: 'Cherche une chose qui fait partie de ta vie actuelle. Ce téléphone compte. Pose ton regard dessus un instant.',
      },
      inside: {
        lead: 'Fais passer à l’intérieur',
        text: 'Si tu veux, dis à qui écoute quel jour on est et où tu es. Tu n’as pas besoin de savoir qui tu es en ce moment.',
      },
    },
    steady: {
      title: 'Un point d’appui',
      summary: 'De petits mouvements, les yeux ouverts',
      support: {
        lead: 'Remarque ce qui te porte',
        text: 'Une chaise, un lit, le sol. Confie-lui un peu plus de ton poids. Passe toute étape qui ne te convient pas.',
      },
      press: {
        lead: 'Appuie, puis relâche',
        text: 'Appuie doucement tes pieds ou tes mains contre quelque chose de solide. Compte jusqu’à trois, puis relâche. Encore une fois, si tu veux.',
      },
      hold: {
        lead: 'Tiens un objet doux ou lisse',
        text: 'Un coussin, une manche, une couverture. Remarque son poids et suis son bord du doigt.',
      },
      move: {
        lead: 'Choisis un petit mouvement',
        text: 'Bouge les doigts, roule les épaules ou tourne la tête. C’est toi qui décides quand ça commence et quand ça s’arrête.',
      },
    },
    closing: {
      lead: 'Prends ton temps',
      text: 'C’était la dernière étape. Quoi que tu ressentes, ça a sa place. Reste aussi longtemps que tu veux.',
    },
  },
  'pt-BR': {
    intro:
      'Escolha o que parecer mais fácil. Não existe jeito errado, e você pode parar quando quiser.',
    next: 'Próximo',
    previous: 'Anterior',
    again: 'Repetir',
    stepOf: 'Passo {{step}} de {{total}}',
    senses: {
      title: '5-4-3-2-1',
      summary: 'Perceba o que está ao redor, um sentido por vez',
      see: {
        lead: 'Cinco coisas que você vê',
        text: 'Olhe em volta devagar. Diga o nome de cada uma, em voz alta ou por dentro. Coisas comuns servem.',
      },
      touch: {
        lead: 'Quatro coisas que você pode tocar',
        text: 'Uma manga, o chão, a borda deste celular. É morno ou frio? Áspero ou liso?',
      },
      hear: {
        lead: 'Três coisas que você ouve',
        text: 'Escute os sons ao redor, perto ou longe. Se estiver silêncio, batuque em alguma coisa.',
      },
      smell: {
        lead: 'Dois cheiros que você sente',
        text: 'O ar, sua roupa, algo por perto. Ou pense em dois cheiros de que você gosta.',
      },
      taste: {
        lead: 'Um gosto que você sente',
        text: 'Um gole de água basta. Ou pense em um sabor de que você gosta.',
      },
    },
    breathing: {
      title: 'Respiração pausada',
      summary: 'Inspire por 4, segure por 4, solte por 6',
      ready: 'Quando quiser',
      in: 'Inspire',
      hold: 'Segure',
      out: 'Solte o ar',
      start: 'Começar',
      stop: 'Parar',
      hint: 'Vá com leveza. Se incomodar ou der tontura, respire do seu jeito ou tente outro exercício.',
    },
    hereAndNow: {
      title: 'Aqui e agora',
      summary: 'Reencontre o dia e o lugar',
      day: {
        lead: 'Hoje é {{date}}',
        text: 'O relógio marca {{time}}. Diga a data devagar, com o ano. Tudo bem se ela surpreender você.',
      },
      place: {
        lead: 'Repare onde você está',
        text: 'Dentro ou ao ar livre? De onde vem a luz? Descreva o lugar com poucas palavras simples.',
      },
      thing: {
        lead: 'Encontre algo do presente',
        text: 'Procure uma coisa que seja da sua vida de agora. Este celular vale. Descanse o olhar nela por um momento.',
      },
      inside: {
        lead: 'Conte para quem está dentro',
        text: 'Se quiser, diga a quem estiver ouvindo que dia é hoje e onde você está. Você não precisa saber quem é neste momento.',
      },
    },
    steady: {
      title: 'Algo firme',
      summary: 'Movimentos pequenos, de olhos abertos',
      support: {
        lead: 'Perceba o que sustenta você',
        text: 'Uma cadeira, uma cama, o chão. Solte um pouco mais o seu peso. Pule qualquer passo que não fizer bem.',
      },
      press: {
        lead: 'Pressione e solte',
        text: 'Pressione de leve os pés ou as mãos contra algo firme. Conte até três e solte. Mais uma vez, se quiser.',
      },
      hold: {
        lead: 'Segure algo macio ou liso',
        text: 'Uma almofada, uma manga, um cobertor. Perceba o peso e siga a borda com um dedo.',
      },
      move: {
        lead: 'Escolha um movimento pequeno',
        text: 'Mexa os dedos, gire os ombros ou vire a cabeça. Você decide quando começa e quando para.',
      },
    },
    closing: {
      lead: 'Vá no seu tempo',
      text: 'Esse foi o último passo. Tudo bem sentir o que você estiver sentindo. Fique o tempo que quiser.',
    },
  },
});
