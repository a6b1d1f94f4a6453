label: Time
picker: clock
default: 09:00
items:
  00:00:
    target: a las doce de la noche
    english: at midnight
  00:15:
    target: a las doce y cuarto de la noche
    english: at 12:15 am
  00:30:
    target: a las doce y media de la noche
    english: at 12:30 am
  00:45:
    target: a la una menos cuarto de la madrugada
    english: at 12:45 am
  01:00:
    target: a la una de la madrugada
    english: at 1 am
  01:15:
    target: a la una y cuarto de la madrugada
    english: at 1:15 am
  01:30:
    target: a la una y media de la madrugada
    english: at 1:30 am
  01:45:
    target: a las dos menos cuarto de la madrugada
    english: at 1:45 am
  02:00:
    target: a las dos de la madrugada
    english: at 2 am
  02:15:
    target: a las dos y cuarto de la madrugada
    english: at 2:15 am
  02:30:
    target: a las dos y media de la madrugada
    english: at 2:30 am
  02:45:
    target: a las tres menos cuarto de la madrugada
    english: at 2:45 am
  03:00:
    target: a las tres de la madrugada
    english: at 3 am
  03:15:
    target: a las tres y cuarto de la madrugada
    english: at 3:15 am
  03:30:
    target: a las tres y media de la madrugada
    english: at 3:30 am
  03:45:
    target: a las cuatro menos cuarto de la madrugada
    english: at 3:45 am
  04:00:
    target: a las cuatro de la madrugada
    english: at 4 am
  04:15:
    target: a las cuatro y cuarto de la madrugada
    english: at 4:15 am
  04:30:
    target: a las cuatro y media de la madrugada
    english: at 4:30 am
  04:45:
    target: a las cinco menos cuarto de la madrugada
    english: at 4:45 am
  05:00:
    target: a las cinco de la madrugada
    english: at 5 am
  05:15:
    target: a las cinco y cuarto de la madrugada
    english: at 5:15 am
  05:30:
    target: a las cinco y media de la madrugada
    english: at 5:30 am
  05:45:
    target: a las seis menos cuarto de la mañana
    english: at 5:45 am
  06:00:
    target: a las seis de la mañana
    english: at 6 am
  06:15:
    target: a las seis y cuarto de la mañana
    english: at 6:15 am
  06:30:
    target: a las seis y media de la mañana
    english: at 6:30 am
  06:45:
    target: a las siete menos cuarto de la mañana
    english: at 6:45 am
  07:00:
    target: a las siete de la mañana
    english: at 7 am
  07:15:
    target: a las siete y cuarto de la mañana
    english: at 7:15 am
  07:30:
    target: a las siete y media de la mañana
    english: at 7:30 am
  07:45:
    target: a las ocho menos cuarto de la mañana
    english: at 7:45 am
  08:00:
    target: a las ocho de la mañana
    english: at 8 am
  08:15:
    target: a las ocho y cuarto de la mañana
    english: at 8:15 am
  08:30:
    target: a las ocho y media de la mañana
    english: at 8:30 am
  08:45:
    target: a las nueve menos cuarto de la mañana
    english: at 8:45 am
  09:00:
    target: a las nueve de la mañana
    english: at 9 am
  09:15:
    target: a las nueve y cuarto de la mañana
    english: at 9:15 am
  09:30:
    target: a las nueve y media de la mañana
    english: at 9:30 am
  09:45:
    target: a las diez menos cuarto de la mañana
    english: at 9:45 am
  10:00:
    target: a las diez de la mañana
    english: at 10 am
  10:15:
    target: a las diez y cuarto de la mañana
    english: at 10:15 am
  10:30:
    target: a las diez y media de la mañana
    english: at 10:30 am
  10:45:
    target: a las once menos cuarto de la mañana
    english: at 10:45 am
  11:00:
    target: a las once de la mañana
    english: at 11 am
  11:15:
    target: a las once y cuarto de la mañana
    english: at 11:15 am
  11:30:
    target: a las once y media de la mañana
    english: at 11:30 am
  11:45:
    target: a las doce menos cuarto de la mañana
    english: at 11:45 am
  12:00:
    target: a las doce del mediodía
    english: at noon
  12:15:
    target: a las doce y cuarto del mediodía
    english: at 12:15 pm
  12:30:
    target: a las doce y media del mediodía
    english: at 12:30 pm
  12:45:
    target: a la una menos cuarto de la tarde
    english: at 12:45 pm
  13:00:
    target: a la una de la tarde
    english: at 1 pm
  13:15:
    target: a la una y cuarto de la tarde
    english: at 1:15 pm
  13:30:
    target: a la una y media de la tarde
    english: at 1:30 pm
  13:45:
    target: a las dos menos cuarto de la tarde
    english: at 1:45 pm
  14:00:
    target: a las dos de la tarde
    english: at 2 pm
  14:15:
    target: a las dos y cuarto de la tarde
    english: at 2:15 pm
  14:30:
    target: a las dos y media de la tarde
    english: at 2:30 pm
  14:45:
    target: a las tres menos cuarto de la tarde
    english: at 2:45 pm
  15:00:
    target: a las tres de la tarde
    english: at 3 pm
  15:15:
    target: a las tres y cuarto de la tarde
    english: at 3:15 pm
  15:30:
    target: a las tres y media de la tarde
    english: at 3:30 pm
  15:45:
    target: a las cuatro menos cuarto de la tarde
    english: at 3:45 pm
  16:00:
    target: a las cuatro de la tarde
    english: at 4 pm
  16:15:
    target: a las cuatro y cuarto de la tarde
    english: at 4:15 pm
  16:30:
    target: a las cuatro y media de la tarde
    english: at 4:30 pm
  16:45:
    target: a las cinco menos cuarto de la tarde
    english: at 4:45 pm
  17:00:
    target: a las cinco de la tarde
    english: at 5 pm
  17:15:
    target: a las cinco y cuarto de la tarde
    english: at 5:15 pm
  17:30:
    target: a las cinco y media de la tarde
    english: at 5:30 pm
  17:45:
    target: a las seis menos cuarto de la tarde
    english: at 5:45 pm
  18:00:
    target: a las seis de la tarde
    english: at 6 pm
  18:15:
    target: a las seis y cuarto de la tarde
    english: at 6:15 pm
  18:30:
    target: a las seis y media de la tarde
    english: at 6:30 pm
  18:45:
    target: a las siete menos cuarto de la tarde
    english: at 6:45 pm
  19:00:
    target: a las siete de la tarde
    english: at 7 pm
  19:15:
    target: a las siete y cuarto de la tarde
    english: at 7:15 pm
  19:30:
    target: a las siete y media de la tarde
    english: at 7:30 pm
  19:45:
    target: a las ocho menos cuarto de la tarde
    english: at 7:45 pm
  20:00:
    target: a las ocho de la tarde
    english: at 8 pm
  20:15:
    target: a las ocho y cuarto de la tarde
    english: at 8:15 pm
  20:30:
    target: a las ocho y media de la tarde
    english: at 8:30 pm
  20:45:
    target: a las nueve menos cuarto de la noche
    english: at 8:45 pm
  21:00:
    target: a las nueve de la noche
    english: at 9 pm
  21:15:
    target: a las nueve y cuarto de la noche
    english: at 9:15 pm
  21:30:
    target: a las nueve y media de la noche
    english: at 9:30 pm
  21:45:
    target: a las diez menos cuarto de la noche
    english: at 9:45 pm
  22:00:
    target: a las diez de la noche
    english: at 10 pm
  22:15:
    target: a las diez y cuarto de la noche
    english: at 10:15 pm
  22:30:
    target: a las diez y media de la noche
    english: at 10:30 pm
  22:45:
    target: a las once menos cuarto de la noche
    english: at 10:45 pm
  23:00:
    target: a las once de la noche
    english: at 11 pm
  23:15:
    target: a las once y cuarto de la noche
    english: at 11:15 pm
  23:30:
    target: a las once y media de la noche
    english: at 11:30 pm
  23:45:
    target: a las doce menos cuarto de la noche
    english: at 11:45 pm
