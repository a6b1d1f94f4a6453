label: Time
picker: clock
default: 15:00
items:
  00:00:
    target: verso mezzanotte
    english: at about midnight
  00:15:
    target: verso mezzanotte e un quarto
    english: at about 12:15 am
  00:30:
    target: verso mezzanotte e mezza
    english: at about 12:30 am
  00:45:
    target: verso mezzanotte e tre quarti
    english: at about 12:45 am
  01:00:
    target: verso l’una di notte
    english: at about 1 am
  01:15:
    target: verso l’una e un quarto di notte
    english: at about 1:15 am
  01:30:
    target: verso l’una e mezza di notte
    english: at about 1:30 am
  01:45:
    target: verso l’una e tre quarti di notte
    english: at about 1:45 am
  02:00:
    target: verso le due di notte
    english: at about 2 am
  02:15:
    target: verso le due e un quarto di notte
    english: at about 2:15 am
  02:30:
    target: verso le due e mezza di notte
    english: at about 2:30 am
  02:45:
    target: verso le due e tre quarti di notte
    english: at about 2:45 am
  03:00:
    target: verso le tre di notte
    english: at about 3 am
  03:15:
    target: verso le tre e un quarto di notte
    english: at about 3:15 am
  03:30:
    target: verso le tre e mezza di notte
    english: at about 3:30 am
  03:45:
    target: verso le tre e tre quarti di notte
    english: at about 3:45 am
  04:00:
    target: verso le quattro di notte
    english: at about 4 am
  04:15:
    target: verso le quattro e un quarto di notte
    english: at about 4:15 am
  04:30:
    target: verso le quattro e mezza di notte
    english: at about 4:30 am
  04:45:
    target: verso le quattro e tre quarti di notte
    english: at about 4:45 am
  05:00:
    target: verso le cinque di mattina
    english: at about 5 am
  05:15:
    target: verso le cinque e un quarto di mattina
    english: at about 5:15 am
  05:30:
    target: verso le cinque e mezza di mattina
    english: at about 5:30 am
  05:45:
    target: verso le cinque e tre quarti di mattina
    english: at about 5:45 am
  06:00:
    target: verso le sei di mattina
    english: at about 6 am
  06:15:
    target: verso le sei e un quarto di mattina
    english: at about 6:15 am
  06:30:
    target: verso le sei e mezza di mattina
    english: at about 6:30 am
  06:45:
    target: verso le sei e tre quarti di mattina
    english: at about 6:45 am
  07:00:
    target: verso le sette di mattina
    english: at about 7 am
  07:15:
    target: verso le sette e un quarto di mattina
    english: at about 7:15 am
  07:30:
    target: verso le sette e mezza di mattina
    english: at about 7:30 am
  07:45:
    target: verso le sette e tre quarti di mattina
    english: at about 7:45 am
  08:00:
    target: verso le otto di mattina
    english: at about 8 am
  08:15:
    target: verso le otto e un quarto di mattina
    english: at about 8:15 am
  08:30:
    target: verso le otto e mezza di mattina
    english: at about 8:30 am
  08:45:
    target: verso le otto e tre quarti di mattina
    english: at about 8:45 am
  09:00:
    target: verso le nove di mattina
    english: at about 9 am
  09:15:
    target: verso le nove e un quarto di mattina
    english: at about 9:15 am
  09:30:
    target: verso le nove e mezza di mattina
    english: at about 9:30 am
  09:45:
    target: verso le nove e tre quarti di mattina
    english: at about 9:45 am
  10:00:
    target: verso le dieci di mattina
    english: at about 10 am
  10:15:
    target: verso le dieci e un quarto di mattina
    english: at about 10:15 am
  10:30:
    target: verso le dieci e mezza di mattina
    english: at about 10:30 am
  10:45:
    target: verso le dieci e tre quarti di mattina
    english: at about 10:45 am
  11:00:
    target: verso le undici di mattina
    english: at about 11 am
  11:15:
    target: verso le undici e un quarto di mattina
    english: at about 11:15 am
  11:30:
    target: verso le undici e mezza di mattina
    english: at about 11:30 am
  11:45:
    target: verso le undici e tre quarti di mattina
    english: at about 11:45 am
  12:00:
    target: verso mezzogiorno
    english: at about midday
  12:15:
    target: verso mezzogiorno e un quarto
    english: at about 12:15 pm
  12:30:
    target: verso mezzogiorno e mezzo
    english: at about 12:30 pm
  12:45:
    target: verso mezzogiorno e tre quarti
    english: at about 12:45 pm
  13:00:
    target: verso l’una del pomeriggio
    english: at about 1 pm
  13:15:
    target: verso l’una e un quarto del pomeriggio
    english: at about 1:15 pm
  13:30:
    target: verso l’una e mezza del pomeriggio
    english: at about 1:30 pm
  13:45:
    target: verso l’una e tre quarti del pomeriggio
    english: at about 1:45 pm
  14:00:
    target: verso le due del pomeriggio
    english: at about 2 pm
  14:15:
    target: verso le due e un quarto del pomeriggio
    english: at about 2:15 pm
  14:30:
    target: verso le due e mezza del pomeriggio
    english: at about 2:30 pm
  14:45:
    target: verso le due e tre quarti del pomeriggio
    english: at about 2:45 pm
  15:00:
    target: verso le tre del pomeriggio
    english: at about 3 pm
  15:15:
    target: verso le tre e un quarto del pomeriggio
    english: at about 3:15 pm
  15:30:
    target: verso le tre e mezza del pomeriggio
    english: at about 3:30 pm
  15:45:
    target: verso le tre e tre quarti del pomeriggio
    english: at about 3:45 pm
  16:00:
    target: verso le quattro del pomeriggio
    english: at about 4 pm
  16:15:
    target: verso le quattro e un quarto del pomeriggio
    english: at about 4:15 pm
  16:30:
    target: verso le quattro e mezza del pomeriggio
    english: at about 4:30 pm
  16:45:
    target: verso le quattro e tre quarti del pomeriggio
    english: at about 4:45 pm
  17:00:
    target: verso le cinque del pomeriggio
    english: at about 5 pm
  17:15:
    target: verso le cinque e un quarto del pomeriggio
    english: at about 5:15 pm
  17:30:
    target: verso le cinque e mezza del pomeriggio
    english: at about 5:30 pm
  17:45:
    target: verso le cinque e tre quarti del pomeriggio
    english: at about 5:45 pm
  18:00:
    target: verso le sei di sera
    english: at about 6 pm
  18:15:
    target: verso le sei e un quarto di sera
    english: at about 6:15 pm
  18:30:
    target: verso le sei e mezza di sera
    english: at about 6:30 pm
  18:45:
    target: verso le sei e tre quarti di sera
    english: at about 6:45 pm
  19:00:
    target: verso le sette di sera
    english: at about 7 pm
  19:15:
    target: verso le sette e un quarto di sera
    english: at about 7:15 pm
  19:30:
    target: verso le sette e mezza di sera
    english: at about 7:30 pm
  19:45:
    target: verso le sette e tre quarti di sera
    english: at about 7:45 pm
  20:00:
    target: verso le otto di sera
    english: at about 8 pm
  20:15:
    target: verso le otto e un quarto di sera
    english: at about 8:15 pm
  20:30:
    target: verso le otto e mezza di sera
    english: at about 8:30 pm
  20:45:
    target: verso le otto e tre quarti di sera
    english: at about 8:45 pm
  21:00:
    target: verso le nove di sera
    english: at about 9 pm
  21:15:
    target: verso le nove e un quarto di sera
    english: at about 9:15 pm
  21:30:
    target: verso le nove e mezza di sera
    english: at about 9:30 pm
  21:45:
    target: verso le nove e tre quarti di sera
    english: at about 9:45 pm
  22:00:
    target: verso le dieci di sera
    english: at about 10 pm
  22:15:
    target: verso le dieci e un quarto di sera
    english: at about 10:15 pm
  22:30:
    target: verso le dieci e mezza di sera
    english: at about 10:30 pm
  22:45:
    target: verso le dieci e tre quarti di sera
    english: at about 10:45 pm
  23:00:
    target: verso le undici di sera
    english: at about 11 pm
  23:15:
    target: verso le undici e un quarto di sera
    english: at about 11:15 pm
  23:30:
    target: verso le undici e mezza di sera
    english: at about 11:30 pm
  23:45:
    target: verso le undici e tre quarti di sera
    english: at about 11:45 pm
