label: Time
picker: clock
default: 09:00
items:
  00:00:
    target: à meia-noite
    english: at midnight
  00:15:
    target: à meia-noite e um quarto
    english: at 12:15 am
  00:30:
    target: à meia-noite e meia
    english: at 12:30 am
  00:45:
    target: à meia-noite e quarenta e cinco
    english: at 12:45 am
  01:00:
    target: à uma da manhã
    english: at 1 am
  01:15:
    target: à uma e um quarto da manhã
    english: at 1:15 am
  01:30:
    target: à uma e meia da manhã
    english: at 1:30 am
  01:45:
    target: à uma e quarenta e cinco da manhã
    english: at 1:45 am
  02:00:
    target: às duas da manhã
    english: at 2 am
  02:15:
    target: às duas e um quarto da manhã
    english: at 2:15 am
  02:30:
    target: às duas e meia da manhã
    english: at 2:30 am
  02:45:
    target: às duas e quarenta e cinco da manhã
    english: at 2:45 am
  03:00:
    target: às três da manhã
    english: at 3 am
  03:15:
    target: às três e um quarto da manhã
    english: at 3:15 am
  03:30:
    target: às três e meia da manhã
    english: at 3:30 am
  03:45:
    target: às três e quarenta e cinco da manhã
    english: at 3:45 am
  04:00:
    target: às quatro da manhã
    english: at 4 am
  04:15:
    target: às quatro e um quarto da manhã
    english: at 4:15 am
  04:30:
    target: às quatro e meia da manhã
    english: at 4:30 am
  04:45:
    target: às quatro e quarenta e cinco da manhã
    english: at 4:45 am
  05:00:
    target: às cinco da manhã
    english: at 5 am
  05:15:
    target: às cinco e um quarto da manhã
    english: at 5:15 am
  05:30:
    target: às cinco e meia da manhã
    english: at 5:30 am
  05:45:
    target: às cinco e quarenta e cinco da manhã
    english: at 5:45 am
  06:00:
    target: às seis da manhã
    english: at 6 am
  06:15:
    target: às seis e um quarto da manhã
    english: at 6:15 am
  06:30:
    target: às seis e meia da manhã
    english: at 6:30 am
  06:45:
    target: às seis e quarenta e cinco da manhã
    english: at 6:45 am
  07:00:
    target: às sete da manhã
    english: at 7 am
  07:15:
    target: às sete e um quarto da manhã
    english: at 7:15 am
  07:30:
    target: às sete e meia da manhã
    english: at 7:30 am
  07:45:
    target: às sete e quarenta e cinco da manhã
    english: at 7:45 am
  08:00:
    target: às oito da manhã
    english: at 8 am
  08:15:
    target: às oito e um quarto da manhã
    english: at 8:15 am
  08:30:
    target: às oito e meia da manhã
    english: at 8:30 am
  08:45:
    target: às oito e quarenta e cinco da manhã
    english: at 8:45 am
  09:00:
    target: às nove da manhã
    english: at 9 am
  09:15:
    target: às nove e um quarto da manhã
    english: at 9:15 am
  09:30:
    target: às nove e meia da manhã
    english: at 9:30 am
  09:45:
    target: às nove e quarenta e cinco da manhã
    english: at 9:45 am
  10:00:
    target: às dez da manhã
    english: at 10 am
  10:15:
    target: às dez e um quarto da manhã
    english: at 10:15 am
  10:30:
    target: às dez e meia da manhã
    english: at 10:30 am
  10:45:
    target: às dez e quarenta e cinco da manhã
    english: at 10:45 am
  11:00:
    target: às onze da manhã
    english: at 11 am
  11:15:
    target: às onze e um quarto da manhã
    english: at 11:15 am
  11:30:
    target: às onze e meia da manhã
    english: at 11:30 am
  11:45:
    target: às onze e quarenta e cinco da manhã
    english: at 11:45 am
  12:00:
    target: ao meio-dia
    english: at midday
  12:15:
    target: ao meio-dia e um quarto
    english: at 12:15 pm
  12:30:
    target: ao meio-dia e meia
    english: at 12:30 pm
  12:45:
    target: ao meio-dia e quarenta e cinco
    english: at 12:45 pm
  13:00:
    target: à uma da tarde
    english: at 1 pm
  13:15:
    target: à uma e um quarto da tarde
    english: at 1:15 pm
  13:30:
    target: à uma e meia da tarde
    english: at 1:30 pm
  13:45:
    target: à uma e quarenta e cinco da tarde
    english: at 1:45 pm
  14:00:
    target: às duas da tarde
    english: at 2 pm
  14:15:
    target: às duas e um quarto da tarde
    english: at 2:15 pm
  14:30:
    target: às duas e meia da tarde
    english: at 2:30 pm
  14:45:
    target: às duas e quarenta e cinco da tarde
    english: at 2:45 pm
  15:00:
    target: às três da tarde
    english: at 3 pm
  15:15:
    target: às três e um quarto da tarde
    english: at 3:15 pm
  15:30:
    target: às três e meia da tarde
    english: at 3:30 pm
  15:45:
    target: às três e quarenta e cinco da tarde
    english: at 3:45 pm
  16:00:
    target: às quatro da tarde
    english: at 4 pm
  16:15:
    target: às quatro e um quarto da tarde
    english: at 4:15 pm
  16:30:
    target: às quatro e meia da tarde
    english: at 4:30 pm
  16:45:
    target: às quatro e quarenta e cinco da tarde
    english: at 4:45 pm
  17:00:
    target: às cinco da tarde
    english: at 5 pm
  17:15:
    target: às cinco e um quarto da tarde
    english: at 5:15 pm
  17:30:
    target: às cinco e meia da tarde
    english: at 5:30 pm
  17:45:
    target: às cinco e quarenta e cinco da tarde
    english: at 5:45 pm
  18:00:
    target: às seis da tarde
    english: at 6 pm
  18:15:
    target: às seis e um quarto da tarde
    english: at 6:15 pm
  18:30:
    target: às seis e meia da tarde
    english: at 6:30 pm
  18:45:
    target: às seis e quarenta e cinco da tarde
    english: at 6:45 pm
  19:00:
    target: às sete da tarde
    english: at 7 pm
  19:15:
    target: às sete e um quarto da tarde
    english: at 7:15 pm
  19:30:
    target: às sete e meia da tarde
    english: at 7:30 pm
  19:45:
    target: às sete e quarenta e cinco da tarde
    english: at 7:45 pm
  20:00:
    target: às oito da noite
    english: at 8 pm
  20:15:
    target: às oito e um quarto da noite
    english: at 8:15 pm
  20:30:
    target: às oito e meia da noite
    english: at 8:30 pm
  20:45:
    target: às oito e quarenta e cinco da noite
    english: at 8:45 pm
  21:00:
    target: às nove da noite
    english: at 9 pm
  21:15:
    target: às nove e um quarto da noite
    english: at 9:15 pm
  21:30:
    target: às nove e meia da noite
    english: at 9:30 pm
  21:45:
    target: às nove e quarenta e cinco da noite
    english: at 9:45 pm
  22:00:
    target: às dez da noite
    english: at 10 pm
  22:15:
    target: às dez e um quarto da noite
    english: at 10:15 pm
  22:30:
    target: às dez e meia da noite
    english: at 10:30 pm
  22:45:
    target: às dez e quarenta e cinco da noite
    english: at 10:45 pm
  23:00:
    target: às onze da noite
    english: at 11 pm
  23:15:
    target: às onze e um quarto da noite
    english: at 11:15 pm
  23:30:
    target: às onze e meia da noite
    english: at 11:30 pm
  23:45:
    target: às onze e quarenta e cinco da noite
    english: at 11:45 pm
