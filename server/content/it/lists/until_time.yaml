label: Until
picker: clock
default: 17:00
items:
  00:00:
    target: fino a mezzanotte
    english: until midnight
  00:15:
    target: fino a mezzanotte e un quarto
    english: until 12:15 am
  00:30:
    target: fino a mezzanotte e mezza
    english: until 12:30 am
  00:45:
    target: fino a mezzanotte e tre quarti
    english: until 12:45 am
  01:00:
    target: fino all’una di notte
    english: until 1 am
  01:15:
    target: fino all’una e un quarto di notte
    english: until 1:15 am
  01:30:
    target: fino all’una e mezza di notte
    english: until 1:30 am
  01:45:
    target: fino all’una e tre quarti di notte
    english: until 1:45 am
  02:00:
    target: fino alle due di notte
    english: until 2 am
  02:15:
    target: fino alle due e un quarto di notte
    english: until 2:15 am
  02:30:
    target: fino alle due e mezza di notte
    english: until 2:30 am
  02:45:
    target: fino alle due e tre quarti di notte
    english: until 2:45 am
  03:00:
    target: fino alle tre di notte
    english: until 3 am
  03:15:
    target: fino alle tre e un quarto di notte
    english: until 3:15 am
  03:30:
    target: fino alle tre e mezza di notte
    english: until 3:30 am
  03:45:
    target: fino alle tre e tre quarti di notte
    english: until 3:45 am
  04:00:
    target: fino alle quattro di notte
    english: until 4 am
  04:15:
    target: fino alle quattro e un quarto di notte
    english: until 4:15 am
  04:30:
    target: fino alle quattro e mezza di notte
    english: until 4:30 am
  04:45:
    target: fino alle quattro e tre quarti di notte
    english: until 4:45 am
  05:00:
    target: fino alle cinque di mattina
    english: until 5 am
  05:15:
    target: fino alle cinque e un quarto di mattina
    english: until 5:15 am
  05:30:
    target: fino alle cinque e mezza di mattina
    english: until 5:30 am
  05:45:
    target: fino alle cinque e tre quarti di mattina
    english: until 5:45 am
  06:00:
    target: fino alle sei di mattina
    english: until 6 am
  06:15:
    target: fino alle sei e un quarto di mattina
    english: until 6:15 am
  06:30:
    target: fino alle sei e mezza di mattina
    english: until 6:30 am
  06:45:
    target: fino alle sei e tre quarti di mattina
    english: until 6:45 am
  07:00:
    target: fino alle sette di mattina
    english: until 7 am
  07:15:
    target: fino alle sette e un quarto di mattina
    english: until 7:15 am
  07:30:
    target: fino alle sette e mezza di mattina
    english: until 7:30 am
  07:45:
    target: fino alle sette e tre quarti di mattina
    english: until 7:45 am
  08:00:
    target: fino alle otto di mattina
    english: until 8 am
  08:15:
    target: fino alle otto e un quarto di mattina
    english: until 8:15 am
  08:30:
    target: fino alle otto e mezza di mattina
    english: until 8:30 am
  08:45:
    target: fino alle otto e tre quarti di mattina
    english: until 8:45 am
  09:00:
    target: fino alle nove di mattina
    english: until 9 am
  09:15:
    target: fino alle nove e un quarto di mattina
    english: until 9:15 am
  09:30:
    target: fino alle nove e mezza di mattina
    english: until 9:30 am
  09:45:
    target: fino alle nove e tre quarti di mattina
    english: until 9:45 am
  10:00:
    target: fino alle dieci di mattina
    english: until 10 am
  10:15:
    target: fino alle dieci e un quarto di mattina
    english: until 10:15 am
  10:30:
    target: fino alle dieci e mezza di mattina
    english: until 10:30 am
  10:45:
    target: fino alle dieci e tre quarti di mattina
    english: until 10:45 am
  11:00:
    target: fino alle undici di mattina
    english: until 11 am
  11:15:
    target: fino alle undici e un quarto di mattina
    english: until 11:15 am
  11:30:
    target: fino alle undici e mezza di mattina
    english: until 11:30 am
  11:45:
    target: fino alle undici e tre quarti di mattina
    english: until 11:45 am
  12:00:
    target: fino a mezzogiorno
    english: until midday
  12:15:
    target: fino a mezzogiorno e un quarto
    english: until 12:15 pm
  12:30:
    target: fino a mezzogiorno e mezzo
    english: until 12:30 pm
  12:45:
    target: fino a mezzogiorno e tre quarti
    english: until 12:45 pm
  13:00:
    target: fino all’una del pomeriggio
    english: until 1 pm
  13:15:
    target: fino all’una e un quarto del pomeriggio
    english: until 1:15 pm
  13:30:
    target: fino all’una e mezza del pomeriggio
    english: until 1:30 pm
  13:45:
    target: fino all’una e tre quarti del pomeriggio
    english: until 1:45 pm
  14:00:
    target: fino alle due del pomeriggio
    english: until 2 pm
  14:15:
    target: fino alle due e un quarto del pomeriggio
    english: until 2:15 pm
  14:30:
    target: fino alle due e mezza del pomeriggio
    english: until 2:30 pm
  14:45:
    target: fino alle due e tre quarti del pomeriggio
    english: until 2:45 pm
  15:00:
    target: fino alle tre del pomeriggio
    english: until 3 pm
  15:15:
    target: fino alle tre e un quarto del pomeriggio
    english: until 3:15 pm
  15:30:
    target: fino alle tre e mezza del pomeriggio
    english: until 3:30 pm
  15:45:
    target: fino alle tre e tre quarti del pomeriggio
    english: until 3:45 pm
  16:00:
    target: fino alle quattro del pomeriggio
    english: until 4 pm
  16:15:
    target: fino alle quattro e un quarto del pomeriggio
    english: until 4:15 pm
  16:30:
    target: fino alle quattro e mezza del pomeriggio
    english: until 4:30 pm
  16:45:
    target: fino alle quattro e tre quarti del pomeriggio
    english: until 4:45 pm
  17:00:
    target: fino alle cinque del pomeriggio
    english: until 5 pm
  17:15:
    target: fino alle cinque e un quarto del pomeriggio
    english: until 5:15 pm
  17:30:
    target: fino alle cinque e mezza del pomeriggio
    english: until 5:30 pm
  17:45:
    target: fino alle cinque e tre quarti del pomeriggio
    english: until 5:45 pm
  18:00:
    target: fino alle sei di sera
    english: until 6 pm
  18:15:
    target: fino alle sei e un quarto di sera
    english: until 6:15 pm
  18:30:
    target: fino alle sei e mezza di sera
    english: until 6:30 pm
  18:45:
    target: fino alle sei e tre quarti di sera
    english: until 6:45 pm
  19:00:
    target: fino alle sette di sera
    english: until 7 pm
  19:15:
    target: fino alle sette e un quarto di sera
    english: until 7:15 pm
  19:30:
    target: fino alle sette e mezza di sera
    english: until 7:30 pm
  19:45:
    target: fino alle sette e tre quarti di sera
    english: until 7:45 pm
  20:00:
    target: fino alle otto di sera
    english: until 8 pm
  20:15:
    target: fino alle otto e un quarto di sera
    english: until 8:15 pm
  20:30:
    target: fino alle otto e mezza di sera
    english: until 8:30 pm
  20:45:
    target: fino alle otto e tre quarti di sera
    english: until 8:45 pm
  21:00:
    target: fino alle nove di sera
    english: until 9 pm
  21:15:
    target: fino alle nove e un quarto di sera
    english: until 9:15 pm
  21:30:
    target: fino alle nove e mezza di sera
    english: until 9:30 pm
  21:45:
    target: fino alle nove e tre quarti di sera
    english: until 9:45 pm
  22:00:
    target: fino alle dieci di sera
    english: until 10 pm
  22:15:
    target: fino alle dieci e un quarto di sera
    english: until 10:15 pm
  22:30:
    target: fino alle dieci e mezza di sera
    english: until 10:30 pm
  22:45:
    target: fino alle dieci e tre quarti di sera
    english: until 10:45 pm
  23:00:
    target: fino alle undici di sera
    english: until 11 pm
  23:15:
    target: fino alle undici e un quarto di sera
    english: until 11:15 pm
  23:30:
    target: fino alle undici e mezza di sera
    english: until 11:30 pm
  23:45:
    target: fino alle undici e tre quarti di sera
    english: until 11:45 pm
