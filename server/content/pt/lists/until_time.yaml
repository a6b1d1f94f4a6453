label: Until
picker: clock
default: 17:00
items:
  00:00:
    target: até à meia-noite
    english: until midnight
  00:15:
    target: até à meia-noite e um quarto
    english: until 12:15 am
  00:30:
    target: até à meia-noite e meia
    english: until 12:30 am
  00:45:
    target: até à meia-noite e quarenta e cinco
    english: until 12:45 am
  01:00:
    target: até à uma da manhã
    english: until 1 am
  01:15:
    target: até à uma e um quarto da manhã
    english: until 1:15 am
  01:30:
    target: até à uma e meia da manhã
    english: until 1:30 am
  01:45:
    target: até à uma e quarenta e cinco da manhã
    english: until 1:45 am
  02:00:
    target: até às duas da manhã
    english: until 2 am
  02:15:
    target: até às duas e um quarto da manhã
    english: until 2:15 am
  02:30:
    target: até às duas e meia da manhã
    english: until 2:30 am
  02:45:
    target: até às duas e quarenta e cinco da manhã
    english: until 2:45 am
  03:00:
    target: até às três da manhã
    english: until 3 am
  03:15:
    target: até às três e um quarto da manhã
    english: until 3:15 am
  03:30:
    target: até às três e meia da manhã
    english: until 3:30 am
  03:45:
    target: até às três e quarenta e cinco da manhã
    english: until 3:45 am
  04:00:
    target: até às quatro da manhã
    english: until 4 am
  04:15:
    target: até às quatro e um quarto da manhã
    english: until 4:15 am
  04:30:
    target: até às quatro e meia da manhã
    english: until 4:30 am
  04:45:
    target: até às quatro e quarenta e cinco da manhã
    english: until 4:45 am
  05:00:
    target: até às cinco da manhã
    english: until 5 am
  05:15:
    target: até às cinco e um quarto da manhã
    english: until 5:15 am
  05:30:
    target: até às cinco e meia da manhã
    english: until 5:30 am
  05:45:
    target: até às cinco e quarenta e cinco da manhã
    english: until 5:45 am
  06:00:
    target: até às seis da manhã
    english: until 6 am
  06:15:
    target: até às seis e um quarto da manhã
    english: until 6:15 am
  06:30:
    target: até às seis e meia da manhã
    english: until 6:30 am
  06:45:
    target: até às seis e quarenta e cinco da manhã
    english: until 6:45 am
  07:00:
    target: até às sete da manhã
    english: until 7 am
  07:15:
    target: até às sete e um quarto da manhã
    english: until 7:15 am
  07:30:
    target: até às sete e meia da manhã
    english: until 7:30 am
  07:45:
    target: até às sete e quarenta e cinco da manhã
    english: until 7:45 am
  08:00:
    target: até às oito da manhã
    english: until 8 am
  08:15:
    target: até às oito e um quarto da manhã
    english: until 8:15 am
  08:30:
    target: até às oito e meia da manhã
    english: until 8:30 am
  08:45:
    target: até às oito e quarenta e cinco da manhã
    english: until 8:45 am
  09:00:
    target: até às nove da manhã
    english: until 9 am
  09:15:
    target: até às nove e um quarto da manhã
    english: until 9:15 am
  09:30:
    target: até às nove e meia da manhã
    english: until 9:30 am
  09:45:
    target: até às nove e quarenta e cinco da manhã
    english: until 9:45 am
  10:00:
    target: até às dez da manhã
    english: until 10 am
  10:15:
    target: até às dez e um quarto da manhã
    english: until 10:15 am
  10:30:
    target: até às dez e meia da manhã
    english: until 10:30 am
  10:45:
    target: até às dez e quarenta e cinco da manhã
    english: until 10:45 am
  11:00:
    target: até às onze da manhã
    english: until 11 am
  11:15:
    target: até às onze e um quarto da manhã
    english: until 11:15 am
  11:30:
    target: até às onze e meia da manhã
    english: until 11:30 am
  11:45:
    target: até às onze e quarenta e cinco da manhã
    english: until 11:45 am
  12:00:
    target: até ao meio-dia
    english: until midday
  12:15:
    target: até ao meio-dia e um quarto
    english: until 12:15 pm
  12:30:
    target: até ao meio-dia e meia
    english: until 12:30 pm
  12:45:
    target: até ao meio-dia e quarenta e cinco
    english: until 12:45 pm
  13:00:
    target: até à uma da tarde
    english: until 1 pm
  13:15:
    target: até à uma e um quarto da tarde
    english: until 1:15 pm
  13:30:
    target: até à uma e meia da tarde
    english: until 1:30 pm
  13:45:
    target: até à uma e quarenta e cinco da tarde
    english: until 1:45 pm
  14:00:
    target: até às duas da tarde
    english: until 2 pm
  14:15:
    target: até às duas e um quarto da tarde
    english: until 2:15 pm
  14:30:
    target: até às duas e meia da tarde
    english: until 2:30 pm
  14:45:
    target: até às duas e quarenta e cinco da tarde
    english: until 2:45 pm
  15:00:
    target: até às três da tarde
    english: until 3 pm
  15:15:
    target: até às três e um quarto da tarde
    english: until 3:15 pm
  15:30:
    target: até às três e meia da tarde
    english: until 3:30 pm
  15:45:
    target: até às três e quarenta e cinco da tarde
    english: until 3:45 pm
  16:00:
    target: até às quatro da tarde
    english: until 4 pm
  16:15:
    target: até às quatro e um quarto da tarde
    english: until 4:15 pm
  16:30:
    target: até às quatro e meia da tarde
    english: until 4:30 pm
  16:45:
    target: até às quatro e quarenta e cinco da tarde
    english: until 4:45 pm
  17:00:
    target: até às cinco da tarde
    english: until 5 pm
  17:15:
    target: até às cinco e um quarto da tarde
    english: until 5:15 pm
  17:30:
    target: até às cinco e meia da tarde
    english: until 5:30 pm
  17:45:
    target: até às cinco e quarenta e cinco da tarde
    english: until 5:45 pm
  18:00:
    target: até às seis da tarde
    english: until 6 pm
  18:15:
    target: até às seis e um quarto da tarde
    english: until 6:15 pm
  18:30:
    target: até às seis e meia da tarde
    english: until 6:30 pm
  18:45:
    target: até às seis e quarenta e cinco da tarde
    english: until 6:45 pm
  19:00:
    target: até às sete da tarde
    english: until 7 pm
  19:15:
    target: até às sete e um quarto da tarde
    english: until 7:15 pm
  19:30:
    target: até às sete e meia da tarde
    english: until 7:30 pm
  19:45:
    target: até às sete e quarenta e cinco da tarde
    english: until 7:45 pm
  20:00:
    target: até às oito da noite
    english: until 8 pm
  20:15:
    target: até às oito e um quarto da noite
    english: until 8:15 pm
  20:30:
    target: até às oito e meia da noite
    english: until 8:30 pm
  20:45:
    target: até às oito e quarenta e cinco da noite
    english: until 8:45 pm
  21:00:
    target: até às nove da noite
    english: until 9 pm
  21:15:
    target: até às nove e um quarto da noite
    english: until 9:15 pm
  21:30:
    target: até às nove e meia da noite
    english: until 9:30 pm
  21:45:
    target: até às nove e quarenta e cinco da noite
    english: until 9:45 pm
  22:00:
    target: até às dez da noite
    english: until 10 pm
  22:15:
    target: até às dez e um quarto da noite
    english: until 10:15 pm
  22:30:
    target: até às dez e meia da noite
    english: until 10:30 pm
  22:45:
    target: até às dez e quarenta e cinco da noite
    english: until 10:45 pm
  23:00:
    target: até às onze da noite
    english: until 11 pm
  23:15:
    target: até às onze e um quarto da noite
    english: until 11:15 pm
  23:30:
    target: até às onze e meia da noite
    english: until 11:30 pm
  23:45:
    target: até às onze e quarenta e cinco da noite
    english: until 11:45 pm
