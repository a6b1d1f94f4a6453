label: Time
picker: clock
default: 20:00
items:
  00:00:
    target: para a meia-noite
    english: for midnight
  00:15:
    target: para a meia-noite e um quarto
    english: for 12:15 am
  00:30:
    target: para a meia-noite e meia
    english: for 12:30 am
  00:45:
    target: para a meia-noite e quarenta e cinco
    english: for 12:45 am
  01:00:
    target: para a uma da manhã
    english: for 1 am
  01:15:
    target: para a uma e um quarto da manhã
    english: for 1:15 am
  01:30:
    target: para a uma e meia da manhã
    english: for 1:30 am
  01:45:
    target: para a uma e quarenta e cinco da manhã
    english: for 1:45 am
  02:00:
    target: para as duas da manhã
    english: for 2 am
  02:15:
    target: para as duas e um quarto da manhã
    english: for 2:15 am
  02:30:
    target: para as duas e meia da manhã
    english: for 2:30 am
  02:45:
    target: para as duas e quarenta e cinco da manhã
    english: for 2:45 am
  03:00:
    target: para as três da manhã
    english: for 3 am
  03:15:
    target: para as três e um quarto da manhã
    english: for 3:15 am
  03:30:
    target: para as três e meia da manhã
    english: for 3:30 am
  03:45:
    target: para as três e quarenta e cinco da manhã
    english: for 3:45 am
  04:00:
    target: para as quatro da manhã
    english: for 4 am
  04:15:
    target: para as quatro e um quarto da manhã
    english: for 4:15 am
  04:30:
    target: para as quatro e meia da manhã
    english: for 4:30 am
  04:45:
    target: para as quatro e quarenta e cinco da manhã
    english: for 4:45 am
  05:00:
    target: para as cinco da manhã
    english: for 5 am
  05:15:
    target: para as cinco e um quarto da manhã
    english: for 5:15 am
  05:30:
    target: para as cinco e meia da manhã
    english: for 5:30 am
  05:45:
    target: para as cinco e quarenta e cinco da manhã
    english: for 5:45 am
  06:00:
    target: para as seis da manhã
    english: for 6 am
  06:15:
    target: para as seis e um quarto da manhã
    english: for 6:15 am
  06:30:
    target: para as seis e meia da manhã
    english: for 6:30 am
  06:45:
    target: para as seis e quarenta e cinco da manhã
    english: for 6:45 am
  07:00:
    target: para as sete da manhã
    english: for 7 am
  07:15:
    target: para as sete e um quarto da manhã
    english: for 7:15 am
  07:30:
    target: para as sete e meia da manhã
    english: for 7:30 am
  07:45:
    target: para as sete e quarenta e cinco da manhã
    english: for 7:45 am
  08:00:
    target: para as oito da manhã
    english: for 8 am
  08:15:
    target: para as oito e um quarto da manhã
    english: for 8:15 am
  08:30:
    target: para as oito e meia da manhã
    english: for 8:30 am
  08:45:
    target: para as oito e quarenta e cinco da manhã
    english: for 8:45 am
  09:00:
    target: para as nove da manhã
    english: for 9 am
  09:15:
    target: para as nove e um quarto da manhã
    english: for 9:15 am
  09:30:
    target: para as nove e meia da manhã
    english: for 9:30 am
  09:45:
    target: para as nove e quarenta e cinco da manhã
    english: for 9:45 am
  10:00:
    target: para as dez da manhã
    english: for 10 am
  10:15:
    target: para as dez e um quarto da manhã
    english: for 10:15 am
  10:30:
    target: para as dez e meia da manhã
    english: for 10:30 am
  10:45:
    target: para as dez e quarenta e cinco da manhã
    english: for 10:45 am
  11:00:
    target: para as onze da manhã
    english: for 11 am
  11:15:
    target: para as onze e um quarto da manhã
    english: for 11:15 am
  11:30:
    target: para as onze e meia da manhã
    english: for 11:30 am
  11:45:
    target: para as onze e quarenta e cinco da manhã
    english: for 11:45 am
  12:00:
    target: para o meio-dia
    english: for midday
  12:15:
    target: para o meio-dia e um quarto
    english: for 12:15 pm
  12:30:
    target: para o meio-dia e meia
    english: for 12:30 pm
  12:45:
    target: para o meio-dia e quarenta e cinco
    english: for 12:45 pm
  13:00:
    target: para a uma da tarde
    english: for 1 pm
  13:15:
    target: para a uma e um quarto da tarde
    english: for 1:15 pm
  13:30:
    target: para a uma e meia da tarde
    english: for 1:30 pm
  13:45:
    target: para a uma e quarenta e cinco da tarde
    english: for 1:45 pm
  14:00:
    target: para as duas da tarde
    english: for 2 pm
  14:15:
    target: para as duas e um quarto da tarde
    english: for 2:15 pm
  14:30:
    target: para as duas e meia da tarde
    english: for 2:30 pm
  14:45:
    target: para as duas e quarenta e cinco da tarde
    english: for 2:45 pm
  15:00:
    target: para as três da tarde
    english: for 3 pm
  15:15:
    target: para as três e um quarto da tarde
    english: for 3:15 pm
  15:30:
    target: para as três e meia da tarde
    english: for 3:30 pm
  15:45:
    target: para as três e quarenta e cinco da tarde
    english: for 3:45 pm
  16:00:
    target: para as quatro da tarde
    english: for 4 pm
  16:15:
    target: para as quatro e um quarto da tarde
    english: for 4:15 pm
  16:30:
    target: para as quatro e meia da tarde
    english: for 4:30 pm
  16:45:
    target: para as quatro e quarenta e cinco da tarde
    english: for 4:45 pm
  17:00:
    target: para as cinco da tarde
    english: for 5 pm
  17:15:
    target: para as cinco e um quarto da tarde
    english: for 5:15 pm
  17:30:
    target: para as cinco e meia da tarde
    english: for 5:30 pm
  17:45:
    target: para as cinco e quarenta e cinco da tarde
    english: for 5:45 pm
  18:00:
    target: para as seis da tarde
    english: for 6 pm
  18:15:
    target: para as seis e um quarto da tarde
    english: for 6:15 pm
  18:30:
    target: para as seis e meia da tarde
    english: for 6:30 pm
  18:45:
    target: para as seis e quarenta e cinco da tarde
    english: for 6:45 pm
  19:00:
    target: para as sete da tarde
    english: for 7 pm
  19:15:
    target: para as sete e um quarto da tarde
    english: for 7:15 pm
  19:30:
    target: para as sete e meia da tarde
    english: for 7:30 pm
  19:45:
    target: para as sete e quarenta e cinco da tarde
    english: for 7:45 pm
  20:00:
    target: para as oito da noite
    english: for 8 pm
  20:15:
    target: para as oito e um quarto da noite
    english: for 8:15 pm
  20:30:
    target: para as oito e meia da noite
    english: for 8:30 pm
  20:45:
    target: para as oito e quarenta e cinco da noite
    english: for 8:45 pm
  21:00:
    target: para as nove da noite
    english: for 9 pm
  21:15:
    target: para as nove e um quarto da noite
    english: for 9:15 pm
  21:30:
    target: para as nove e meia da noite
    english: for 9:30 pm
  21:45:
    target: para as nove e quarenta e cinco da noite
    english: for 9:45 pm
  22:00:
    target: para as dez da noite
    english: for 10 pm
  22:15:
    target: para as dez e um quarto da noite
    english: for 10:15 pm
  22:30:
    target: para as dez e meia da noite
    english: for 10:30 pm
  22:45:
    target: para as dez e quarenta e cinco da noite
    english: for 10:45 pm
  23:00:
    target: para as onze da noite
    english: for 11 pm
  23:15:
    target: para as onze e um quarto da noite
    english: for 11:15 pm
  23:30:
    target: para as onze e meia da noite
    english: for 11:30 pm
  23:45:
    target: para as onze e quarenta e cinco da noite
    english: for 11:45 pm
