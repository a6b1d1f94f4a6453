label: Time
picker: clock
default: 09:00
items:
  00:00:
    target: a mezzanotte
    english: at midnight
  00:15:
    target: a mezzanotte e un quarto
    english: at 12:15 am
  00:30:
    target: a mezzanotte e mezza
    english: at 12:30 am
  00:45:
    target: a mezzanotte e tre quarti
    english: at 12:45 am
  01:00:
    target: all’una di notte
    english: at 1 am
  01:15:
    target: all’una e un quarto di notte
    english: at 1:15 am
  01:30:
    target: all’una e mezza di notte
    english: at 1:30 am
  01:45:
    target: all’una e tre quarti di notte
    english: at 1:45 am
  02:00:
    target: alle due di notte
    english: at 2 am
  02:15:
    target: alle due e un quarto di notte
    english: at 2:15 am
  02:30:
    target: alle due e mezza di notte
    english: at 2:30 am
  02:45:
    target: alle due e tre quarti di notte
    english: at 2:45 am
  03:00:
    target: alle tre di notte
    english: at 3 am
  03:15:
    target: alle tre e un quarto di notte
    english: at 3:15 am
  03:30:
    target: alle tre e mezza di notte
    english: at 3:30 am
  03:45:
    target: alle tre e tre quarti di notte
    english: at 3:45 am
  04:00:
    target: alle quattro di notte
    english: at 4 am
  04:15:
    target: alle quattro e un quarto di notte
    english: at 4:15 am
  04:30:
    target: alle quattro e mezza di notte
    english: at 4:30 am
  04:45:
    target: alle quattro e tre quarti di notte
    english: at 4:45 am
  05:00:
    target: alle cinque di mattina
    english: at 5 am
  05:15:
    target: alle cinque e un quarto di mattina
    english: at 5:15 am
  05:30:
    target: alle cinque e mezza di mattina
    english: at 5:30 am
  05:45:
    target: alle cinque e tre quarti di mattina
    english: at 5:45 am
  06:00:
    target: alle sei di mattina
    english: at 6 am
  06:15:
    target: alle sei e un quarto di mattina
    english: at 6:15 am
  06:30:
    target: alle sei e mezza di mattina
    english: at 6:30 am
  06:45:
    target: alle sei e tre quarti di mattina
    english: at 6:45 am
  07:00:
    target: alle sette di mattina
    english: at 7 am
  07:15:
    target: alle sette e un quarto di mattina
    english: at 7:15 am
  07:30:
    target: alle sette e mezza di mattina
    english: at 7:30 am
  07:45:
    target: alle sette e tre quarti di mattina
    english: at 7:45 am
  08:00:
    target: alle otto di mattina
    english: at 8 am
  08:15:
    target: alle otto e un quarto di mattina
    english: at 8:15 am
  08:30:
    target: alle otto e mezza di mattina
    english: at 8:30 am
  08:45:
    target: alle otto e tre quarti di mattina
    english: at 8:45 am
  09:00:
    target: alle nove di mattina
    english: at 9 am
  09:15:
    target: alle nove e un quarto di mattina
    english: at 9:15 am
  09:30:
    target: alle nove e mezza di mattina
    english: at 9:30 am
  09:45:
    target: alle nove e tre quarti di mattina
    english: at 9:45 am
  10:00:
    target: alle dieci di mattina
    english: at 10 am
  10:15:
    target: alle dieci e un quarto di mattina
    english: at 10:15 am
  10:30:
    target: alle dieci e mezza di mattina
    english: at 10:30 am
  10:45:
    target: alle dieci e tre quarti di mattina
    english: at 10:45 am
  11:00:
    target: alle undici di mattina
    english: at 11 am
  11:15:
    target: alle undici e un quarto di mattina
    english: at 11:15 am
  11:30:
    target: alle undici e mezza di mattina
    english: at 11:30 am
  11:45:
    target: alle undici e tre quarti di mattina
    english: at 11:45 am
  12:00:
    target: a mezzogiorno
    english: at midday
  12:15:
    target: a mezzogiorno e un quarto
    english: at 12:15 pm
  12:30:
    target: a mezzogiorno e mezzo
    english: at 12:30 pm
  12:45:
    target: a mezzogiorno e tre quarti
    english: at 12:45 pm
  13:00:
    target: all’una del pomeriggio
    english: at 1 pm
  13:15:
    target: all’una e un quarto del pomeriggio
    english: at 1:15 pm
  13:30:
    target: all’una e mezza del pomeriggio
    english: at 1:30 pm
  13:45:
    target: all’una e tre quarti del pomeriggio
    english: at 1:45 pm
  14:00:
    target: alle due del pomeriggio
    english: at 2 pm
  14:15:
    target: alle due e un quarto del pomeriggio
    english: at 2:15 pm
  14:30:
    target: alle due e mezza del pomeriggio
    english: at 2:30 pm
  14:45:
    target: alle due e tre quarti del pomeriggio
    english: at 2:45 pm
  15:00:
    target: alle tre del pomeriggio
    english: at 3 pm
  15:15:
    target: alle tre e un quarto del pomeriggio
    english: at 3:15 pm
  15:30:
    target: alle tre e mezza del pomeriggio
    english: at 3:30 pm
  15:45:
    target: alle tre e tre quarti del pomeriggio
    english: at 3:45 pm
  16:00:
    target: alle quattro del pomeriggio
    english: at 4 pm
  16:15:
    target: alle quattro e un quarto del pomeriggio
    english: at 4:15 pm
  16:30:
    target: alle quattro e mezza del pomeriggio
    english: at 4:30 pm
  16:45:
    target: alle quattro e tre quarti del pomeriggio
    english: at 4:45 pm
  17:00:
    target: alle cinque del pomeriggio
    english: at 5 pm
  17:15:
    target: alle cinque e un quarto del pomeriggio
    english: at 5:15 pm
  17:30:
    target: alle cinque e mezza del pomeriggio
    english: at 5:30 pm
  17:45:
    target: alle cinque e tre quarti del pomeriggio
    english: at 5:45 pm
  18:00:
    target: alle sei di sera
    english: at 6 pm
  18:15:
    target: alle sei e un quarto di sera
    english: at 6:15 pm
  18:30:
    target: alle sei e mezza di sera
    english: at 6:30 pm
  18:45:
    target: alle sei e tre quarti di sera
    english: at 6:45 pm
  19:00:
    target: alle sette di sera
    english: at 7 pm
  19:15:
    target: alle sette e un quarto di sera
    english: at 7:15 pm
  19:30:
    target: alle sette e mezza di sera
    english: at 7:30 pm
  19:45:
    target: alle sette e tre quarti di sera
    english: at 7:45 pm
  20:00:
    target: alle otto di sera
    english: at 8 pm
  20:15:
    target: alle otto e un quarto di sera
    english: at 8:15 pm
  20:30:
    target: alle otto e mezza di sera
    english: at 8:30 pm
  20:45:
    target: alle otto e tre quarti di sera
    english: at 8:45 pm
  21:00:
    target: alle nove di sera
    english: at 9 pm
  21:15:
    target: alle nove e un quarto di sera
    english: at 9:15 pm
  21:30:
    target: alle nove e mezza di sera
    english: at 9:30 pm
  21:45:
    target: alle nove e tre quarti di sera
    english: at 9:45 pm
  22:00:
    target: alle dieci di sera
    english: at 10 pm
  22:15:
    target: alle dieci e un quarto di sera
    english: at 10:15 pm
  22:30:
    target: alle dieci e mezza di sera
    english: at 10:30 pm
  22:45:
    target: alle dieci e tre quarti di sera
    english: at 10:45 pm
  23:00:
    target: alle undici di sera
    english: at 11 pm
  23:15:
    target: alle undici e un quarto di sera
    english: at 11:15 pm
  23:30:
    target: alle undici e mezza di sera
    english: at 11:30 pm
  23:45:
    target: alle undici e tre quarti di sera
    english: at 11:45 pm
