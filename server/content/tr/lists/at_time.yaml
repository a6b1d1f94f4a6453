label: Time
picker: clock
default: 20:00
items:
  00:00:
    target: gece saat on ikide
    english: at midnight
  00:15:
    target: gece on iki on beşte
    english: at 12:15 am
  00:30:
    target: gece on iki buçukta
    english: at 12:30 am
  00:45:
    target: gece on iki kırk beşte
    english: at 12:45 am
  01:00:
    target: sabaha karşı saat birde
    english: at 1 am
  01:15:
    target: sabaha karşı bir on beşte
    english: at 1:15 am
  01:30:
    target: sabaha karşı bir buçukta
    english: at 1:30 am
  01:45:
    target: sabaha karşı bir kırk beşte
    english: at 1:45 am
  02:00:
    target: sabaha karşı saat ikide
    english: at 2 am
  02:15:
    target: sabaha karşı iki on beşte
    english: at 2:15 am
  02:30:
    target: sabaha karşı iki buçukta
    english: at 2:30 am
  02:45:
    target: sabaha karşı iki kırk beşte
    english: at 2:45 am
  03:00:
    target: sabaha karşı saat üçte
    english: at 3 am
  03:15:
    target: sabaha karşı üç on beşte
    english: at 3:15 am
  03:30:
    target: sabaha karşı üç buçukta
    english: at 3:30 am
  03:45:
    target: sabaha karşı üç kırk beşte
    english: at 3:45 am
  04:00:
    target: sabaha karşı saat dörtte
    english: at 4 am
  04:15:
    target: sabaha karşı dört on beşte
    english: at 4:15 am
  04:30:
    target: sabaha karşı dört buçukta
    english: at 4:30 am
  04:45:
    target: sabaha karşı dört kırk beşte
    english: at 4:45 am
  05:00:
    target: sabah saat beşte
    english: at 5 am
  05:15:
    target: sabah beş on beşte
    english: at 5:15 am
  05:30:
    target: sabah beş buçukta
    english: at 5:30 am
  05:45:
    target: sabah beş kırk beşte
    english: at 5:45 am
  06:00:
    target: sabah saat altıda
    english: at 6 am
  06:15:
    target: sabah altı on beşte
    english: at 6:15 am
  06:30:
    target: sabah altı buçukta
    english: at 6:30 am
  06:45:
    target: sabah altı kırk beşte
    english: at 6:45 am
  07:00:
    target: sabah saat yedide
    english: at 7 am
  07:15:
    target: sabah yedi on beşte
    english: at 7:15 am
  07:30:
    target: sabah yedi buçukta
    english: at 7:30 am
  07:45:
    target: sabah yedi kırk beşte
    english: at 7:45 am
  08:00:
    target: sabah saat sekizde
    english: at 8 am
  08:15:
    target: sabah sekiz on beşte
    english: at 8:15 am
  08:30:
    target: sabah sekiz buçukta
    english: at 8:30 am
  08:45:
    target: sabah sekiz kırk beşte
    english: at 8:45 am
  09:00:
    target: sabah saat dokuzda
    english: at 9 am
  09:15:
    target: sabah dokuz on beşte
    english: at 9:15 am
  09:30:
    target: sabah dokuz buçukta
    english: at 9:30 am
  09:45:
    target: sabah dokuz kırk beşte
    english: at 9:45 am
  10:00:
    target: sabah saat onda
    english: at 10 am
  10:15:
    target: sabah on on beşte
    english: at 10:15 am
  10:30:
    target: sabah on buçukta
    english: at 10:30 am
  10:45:
    target: sabah on kırk beşte
    english: at 10:45 am
  11:00:
    target: sabah saat on birde
    english: at 11 am
  11:15:
    target: sabah on bir on beşte
    english: at 11:15 am
  11:30:
    target: sabah on bir buçukta
    english: at 11:30 am
  11:45:
    target: sabah on bir kırk beşte
    english: at 11:45 am
  12:00:
    target: öğlen saat on ikide
    english: at noon
  12:15:
    target: öğlen on iki on beşte
    english: at 12:15 pm
  12:30:
    target: öğlen on iki buçukta
    english: at 12:30 pm
  12:45:
    target: öğlen on iki kırk beşte
    english: at 12:45 pm
  13:00:
    target: öğleden sonra saat birde
    english: at 1 pm
  13:15:
    target: öğleden sonra bir on beşte
    english: at 1:15 pm
  13:30:
    target: öğleden sonra bir buçukta
    english: at 1:30 pm
  13:45:
    target: öğleden sonra bir kırk beşte
    english: at 1:45 pm
  14:00:
    target: öğleden sonra saat ikide
    english: at 2 pm
  14:15:
    target: öğleden sonra iki on beşte
    english: at 2:15 pm
  14:30:
    target: öğleden sonra iki buçukta
    english: at 2:30 pm
  14:45:
    target: öğleden sonra iki kırk beşte
    english: at 2:45 pm
  15:00:
    target: öğleden sonra saat üçte
    english: at 3 pm
  15:15:
    target: öğleden sonra üç on beşte
    english: at 3:15 pm
  15:30:
    target: öğleden sonra üç buçukta
    english: at 3:30 pm
  15:45:
    target: öğleden sonra üç kırk beşte
    english: at 3:45 pm
  16:00:
    target: öğleden sonra saat dörtte
    english: at 4 pm
  16:15:
    target: öğleden sonra dört on beşte
    english: at 4:15 pm
  16:30:
    target: öğleden sonra dört buçukta
    english: at 4:30 pm
  16:45:
    target: öğleden sonra dört kırk beşte
    english: at 4:45 pm
  17:00:
    target: akşam saat beşte
    english: at 5 pm
  17:15:
    target: akşam beş on beşte
    english: at 5:15 pm
  17:30:
    target: akşam beş buçukta
    english: at 5:30 pm
  17:45:
    target: akşam beş kırk beşte
    english: at 5:45 pm
  18:00:
    target: akşam saat altıda
    english: at 6 pm
  18:15:
    target: akşam altı on beşte
    english: at 6:15 pm
  18:30:
    target: akşam altı buçukta
    english: at 6:30 pm
  18:45:
    target: akşam altı kırk beşte
    english: at 6:45 pm
  19:00:
    target: akşam saat yedide
    english: at 7 pm
  19:15:
    target: akşam yedi on beşte
    english: at 7:15 pm
  19:30:
    target: akşam yedi buçukta
    english: at 7:30 pm
  19:45:
    target: akşam yedi kırk beşte
    english: at 7:45 pm
  20:00:
    target: akşam saat sekizde
    english: at 8 pm
  20:15:
    target: akşam sekiz on beşte
    english: at 8:15 pm
  20:30:
    target: akşam sekiz buçukta
    english: at 8:30 pm
  20:45:
    target: akşam sekiz kırk beşte
    english: at 8:45 pm
  21:00:
    target: akşam saat dokuzda
    english: at 9 pm
  21:15:
    target: akşam dokuz on beşte
    english: at 9:15 pm
  21:30:
    target: akşam dokuz buçukta
    english: at 9:30 pm
  21:45:
    target: akşam dokuz kırk beşte
    english: at 9:45 pm
  22:00:
    target: gece saat onda
    english: at 10 pm
  22:15:
    target: gece on on beşte
    english: at 10:15 pm
  22:30:
    target: gece on buçukta
    english: at 10:30 pm
  22:45:
    target: gece on kırk beşte
    english: at 10:45 pm
  23:00:
    target: gece saat on birde
    english: at 11 pm
  23:15:
    target: gece on bir on beşte
    english: at 11:15 pm
  23:30:
    target: gece on bir buçukta
    english: at 11:30 pm
  23:45:
    target: gece on bir kırk beşte
    english: at 11:45 pm
