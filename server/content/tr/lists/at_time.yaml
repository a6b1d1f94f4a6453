label: Time
picker: clock
default: 20:00
items:
  00:00:
    target: gece saat on ikide
    english: at midnight
  00:15:
    target: gece saat on iki on beşte
    english: at 12:15 am
  00:30:
    target: gece saat on iki buçukta
    english: at 12:30 am
  00:45:
    target: gece saat on iki kırk beşte
    english: at 12:45 am
  01:00:
    target: gece saat birde
    english: at 1 am
  01:15:
    target: gece saat bir on beşte
    english: at 1:15 am
  01:30:
    target: gece saat bir buçukta
    english: at 1:30 am
  01:45:
    target: gece saat bir kırk beşte
    english: at 1:45 am
  02:00:
    target: gece saat ikide
    english: at 2 am
  02:15:
    target: gece saat iki on beşte
    english: at 2:15 am
  02:30:
    target: gece saat iki buçukta
    english: at 2:30 am
  02:45:
    target: gece saat iki kırk beşte
    english: at 2:45 am
  03:00:
    target: sabaha karşı saat üçte
    english: at 3 am
  03:15:
    target: sabaha karşı saat üç on beşte
    english: at 3:15 am
  03:30:
    target: sabaha karşı saat üç buçukta
    english: at 3:30 am
  03:45:
    target: sabaha karşı saat üç kırk beşte
    english: at 3:45 am
  04:00:
    target: sabaha karşı saat dörtte
    english: at 4 am
  04:15:
    target: sabaha karşı saat dört on beşte
    english: at 4:15 am
  04:30:
    target: sabaha karşı saat dört buçukta
    english: at 4:30 am
  04:45:
    target: sabaha karşı saat dört kırk beşte
    english: at 4:45 am
  05:00:
    target: sabah saat beşte
    english: at 5 am
  05:15:
    target: sabah saat beş on beşte
    english: at 5:15 am
  05:30:
    target: sabah saat beş buçukta
    english: at 5:30 am
  05:45:
    target: sabah saat beş kırk beşte
    english: at 5:45 am
  06:00:
    target: sabah saat altıda
    english: at 6 am
  06:15:
    target: sabah saat altı on beşte
    english: at 6:15 am
  06:30:
    target: sabah saat altı buçukta
    english: at 6:30 am
  06:45:
    target: sabah saat altı kırk beşte
    english: at 6:45 am
  07:00:
    target: sabah saat yedide
    english: at 7 am
  07:15:
    target: sabah saat yedi on beşte
    english: at 7:15 am
  07:30:
    target: sabah saat yedi buçukta
    english: at 7:30 am
  07:45:
    target: sabah saat yedi kırk beşte
    english: at 7:45 am
  08:00:
    target: sabah saat sekizde
    english: at 8 am
  08:15:
    target: sabah saat sekiz on beşte
    english: at 8:15 am
  08:30:
    target: sabah saat sekiz buçukta
    english: at 8:30 am
  08:45:
    target: sabah saat sekiz kırk beşte
    english: at 8:45 am
  09:00:
    target: sabah saat dokuzda
    english: at 9 am
  09:15:
    target: sabah saat dokuz on beşte
    english: at 9:15 am
  09:30:
    target: sabah saat dokuz buçukta
    english: at 9:30 am
  09:45:
    target: sabah saat dokuz kırk beşte
    english: at 9:45 am
  10:00:
    target: sabah saat onda
    english: at 10 am
  10:15:
    target: sabah saat on on beşte
    english: at 10:15 am
  10:30:
    target: sabah saat on buçukta
    english: at 10:30 am
  10:45:
    target: sabah saat on kırk beşte
    english: at 10:45 am
  11:00:
    target: sabah saat on birde
    english: at 11 am
  11:15:
    target: sabah saat on bir on beşte
    english: at 11:15 am
  11:30:
    target: sabah saat on bir buçukta
    english: at 11:30 am
  11:45:
    target: sabah saat on bir kırk beşte
    english: at 11:45 am
  12:00:
    target: öğlen saat on ikide
    english: at noon
  12:15:
    target: öğlen saat on iki on beşte
    english: at 12:15 pm
  12:30:
    target: öğlen saat on iki buçukta
    english: at 12:30 pm
  12:45:
    target: öğlen saat on iki kırk beşte
    english: at 12:45 pm
  13:00:
    target: öğleden sonra saat birde
    english: at 1 pm
  13:15:
    target: öğleden sonra saat bir on beşte
    english: at 1:15 pm
  13:30:
    target: öğleden sonra saat bir buçukta
    english: at 1:30 pm
  13:45:
    target: öğleden sonra saat bir kırk beşte
    english: at 1:45 pm
  14:00:
    target: öğleden sonra saat ikide
    english: at 2 pm
  14:15:
    target: öğleden sonra saat iki on beşte
    english: at 2:15 pm
  14:30:
    target: öğleden sonra saat iki buçukta
    english: at 2:30 pm
  14:45:
    target: öğleden sonra saat iki kırk beşte
    english: at 2:45 pm
  15:00:
    target: öğleden sonra saat üçte
    english: at 3 pm
  15:15:
    target: öğleden sonra saat üç on beşte
    english: at 3:15 pm
  15:30:
    target: öğleden sonra saat üç buçukta
    english: at 3:30 pm
  15:45:
    target: öğleden sonra saat üç kırk beşte
    english: at 3:45 pm
  16:00:
    target: öğleden sonra saat dörtte
    english: at 4 pm
  16:15:
    target: öğleden sonra saat dört on beşte
    english: at 4:15 pm
  16:30:
    target: öğleden sonra saat dört buçukta
    english: at 4:30 pm
  16:45:
    target: öğleden sonra saat dört kırk beşte
    english: at 4:45 pm
  17:00:
    target: akşam saat beşte
    english: at 5 pm
  17:15:
    target: akşam saat beş on beşte
    english: at 5:15 pm
  17:30:
    target: akşam saat beş buçukta
    english: at 5:30 pm
  17:45:
    target: akşam saat beş kırk beşte
    english: at 5:45 pm
  18:00:
    target: akşam saat altıda
    english: at 6 pm
  18:15:
    target: akşam saat altı on beşte
    english: at 6:15 pm
  18:30:
    target: akşam saat altı buçukta
    english: at 6:30 pm
  18:45:
    target: akşam saat altı kırk beşte
    english: at 6:45 pm
  19:00:
    target: akşam saat yedide
    english: at 7 pm
  19:15:
    target: akşam saat yedi on beşte
    english: at 7:15 pm
  19:30:
    target: akşam saat yedi buçukta
    english: at 7:30 pm
  19:45:
    target: akşam saat yedi kırk beşte
    english: at 7:45 pm
  20:00:
    target: akşam saat sekizde
    english: at 8 pm
  20:15:
    target: akşam saat sekiz on beşte
    english: at 8:15 pm
  20:30:
    target: akşam saat sekiz buçukta
    english: at 8:30 pm
  20:45:
    target: akşam saat sekiz kırk beşte
    english: at 8:45 pm
  21:00:
    target: akşam saat dokuzda
    english: at 9 pm
  21:15:
    target: akşam saat dokuz on beşte
    english: at 9:15 pm
  21:30:
    target: akşam saat dokuz buçukta
    english: at 9:30 pm
  21:45:
    target: akşam saat dokuz kırk beşte
    english: at 9:45 pm
  22:00:
    target: gece saat onda
    english: at 10 pm
  22:15:
    target: gece saat on on beşte
    english: at 10:15 pm
  22:30:
    target: gece saat on buçukta
    english: at 10:30 pm
  22:45:
    target: gece saat on kırk beşte
    english: at 10:45 pm
  23:00:
    target: gece saat on birde
    english: at 11 pm
  23:15:
    target: gece saat on bir on beşte
    english: at 11:15 pm
  23:30:
    target: gece saat on bir buçukta
    english: at 11:30 pm
  23:45:
    target: gece saat on bir kırk beşte
    english: at 11:45 pm
