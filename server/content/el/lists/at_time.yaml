label: Time
picker: clock
default: 20:00
items:
  00:00:
    target: στις δώδεκα τα μεσάνυχτα
    english: at midnight
  00:15:
    target: στις δώδεκα και τέταρτο τη νύχτα
    english: at 12:15 am
  00:30:
    target: στις δώδεκα και μισή τη νύχτα
    english: at 12:30 am
  00:45:
    target: στη μία παρά τέταρτο τη νύχτα
    english: at 12:45 am
  01:00:
    target: στη μία τη νύχτα
    english: at 1:00 am
  01:15:
    target: στη μία και τέταρτο τη νύχτα
    english: at 1:15 am
  01:30:
    target: στη μία και μισή τη νύχτα
    english: at 1:30 am
  01:45:
    target: στις δύο παρά τέταρτο τη νύχτα
    english: at 1:45 am
  02:00:
    target: στις δύο τη νύχτα
    english: at 2:00 am
  02:15:
    target: στις δύο και τέταρτο τη νύχτα
    english: at 2:15 am
  02:30:
    target: στις δύο και μισή τη νύχτα
    english: at 2:30 am
  02:45:
    target: στις τρεις παρά τέταρτο τη νύχτα
    english: at 2:45 am
  03:00:
    target: στις τρεις τη νύχτα
    english: at 3:00 am
  03:15:
    target: στις τρεις και τέταρτο τη νύχτα
    english: at 3:15 am
  03:30:
    target: στις τρεις και μισή τη νύχτα
    english: at 3:30 am
  03:45:
    target: στις τέσσερις παρά τέταρτο το πρωί
    english: at 3:45 am
  04:00:
    target: στις τέσσερις το πρωί
    english: at 4:00 am
  04:15:
    target: στις τέσσερις και τέταρτο το πρωί
    english: at 4:15 am
  04:30:
    target: στις τέσσερις και μισή το πρωί
    english: at 4:30 am
  04:45:
    target: στις πέντε παρά τέταρτο το πρωί
    english: at 4:45 am
  05:00:
    target: στις πέντε το πρωί
    english: at 5:00 am
  05:15:
    target: στις πέντε και τέταρτο το πρωί
    english: at 5:15 am
  05:30:
    target: στις πέντε και μισή το πρωί
    english: at 5:30 am
  05:45:
    target: στις έξι παρά τέταρτο το πρωί
    english: at 5:45 am
  06:00:
    target: στις έξι το πρωί
    english: at 6:00 am
  06:15:
    target: στις έξι και τέταρτο το πρωί
    english: at 6:15 am
  06:30:
    target: στις έξι και μισή το πρωί
    english: at 6:30 am
  06:45:
    target: στις εφτά παρά τέταρτο το πρωί
    english: at 6:45 am
  07:00:
    target: στις εφτά το πρωί
    english: at 7:00 am
  07:15:
    target: στις εφτά και τέταρτο το πρωί
    english: at 7:15 am
  07:30:
    target: στις εφτά και μισή το πρωί
    english: at 7:30 am
  07:45:
    target: στις οχτώ παρά τέταρτο το πρωί
    english: at 7:45 am
  08:00:
    target: στις οχτώ το πρωί
    english: at 8:00 am
  08:15:
    target: στις οχτώ και τέταρτο το πρωί
    english: at 8:15 am
  08:30:
    target: στις οχτώ και μισή το πρωί
    english: at 8:30 am
  08:45:
    target: στις εννιά παρά τέταρτο το πρωί
    english: at 8:45 am
  09:00:
    target: στις εννιά το πρωί
    english: at 9:00 am
  09:15:
    target: στις εννιά και τέταρτο το πρωί
    english: at 9:15 am
  09:30:
    target: στις εννιά και μισή το πρωί
    english: at 9:30 am
  09:45:
    target: στις δέκα παρά τέταρτο το πρωί
    english: at 9:45 am
  10:00:
    target: στις δέκα το πρωί
    english: at 10:00 am
  10:15:
    target: στις δέκα και τέταρτο το πρωί
    english: at 10:15 am
  10:30:
    target: στις δέκα και μισή το πρωί
    english: at 10:30 am
  10:45:
    target: στις έντεκα παρά τέταρτο το πρωί
    english: at 10:45 am
  11:00:
    target: στις έντεκα το πρωί
    english: at 11:00 am
  11:15:
    target: στις έντεκα και τέταρτο το πρωί
    english: at 11:15 am
  11:30:
    target: στις έντεκα και μισή το πρωί
    english: at 11:30 am
  11:45:
    target: στις δώδεκα παρά τέταρτο το μεσημέρι
    english: at 11:45 am
  12:00:
    target: στις δώδεκα το μεσημέρι
    english: at noon
  12:15:
    target: στις δώδεκα και τέταρτο το μεσημέρι
    english: at 12:15 pm
  12:30:
    target: στις δώδεκα και μισή το μεσημέρι
    english: at 12:30 pm
  12:45:
    target: στη μία παρά τέταρτο το μεσημέρι
    english: at 12:45 pm
  13:00:
    target: στη μία το μεσημέρι
    english: at 1:00 pm
  13:15:
    target: στη μία και τέταρτο το μεσημέρι
    english: at 1:15 pm
  13:30:
    target: στη μία και μισή το μεσημέρι
    english: at 1:30 pm
  13:45:
    target: στις δύο παρά τέταρτο το μεσημέρι
    english: at 1:45 pm
  14:00:
    target: στις δύο το μεσημέρι
    english: at 2:00 pm
  14:15:
    target: στις δύο και τέταρτο το μεσημέρι
    english: at 2:15 pm
  14:30:
    target: στις δύο και μισή το μεσημέρι
    english: at 2:30 pm
  14:45:
    target: στις τρεις παρά τέταρτο το μεσημέρι
    english: at 2:45 pm
  15:00:
    target: στις τρεις το μεσημέρι
    english: at 3:00 pm
  15:15:
    target: στις τρεις και τέταρτο το μεσημέρι
    english: at 3:15 pm
  15:30:
    target: στις τρεις και μισή το μεσημέρι
    english: at 3:30 pm
  15:45:
    target: στις τέσσερις παρά τέταρτο το απόγευμα
    english: at 3:45 pm
  16:00:
    target: στις τέσσερις το απόγευμα
    english: at 4:00 pm
  16:15:
    target: στις τέσσερις και τέταρτο το απόγευμα
    english: at 4:15 pm
  16:30:
    target: στις τέσσερις και μισή το απόγευμα
    english: at 4:30 pm
  16:45:
    target: στις πέντε παρά τέταρτο το απόγευμα
    english: at 4:45 pm
  17:00:
    target: στις πέντε το απόγευμα
    english: at 5:00 pm
  17:15:
    target: στις πέντε και τέταρτο το απόγευμα
    english: at 5:15 pm
  17:30:
    target: στις πέντε και μισή το απόγευμα
    english: at 5:30 pm
  17:45:
    target: στις έξι παρά τέταρτο το απόγευμα
    english: at 5:45 pm
  18:00:
    target: στις έξι το απόγευμα
    english: at 6:00 pm
  18:15:
    target: στις έξι και τέταρτο το απόγευμα
    english: at 6:15 pm
  18:30:
    target: στις έξι και μισή το απόγευμα
    english: at 6:30 pm
  18:45:
    target: στις εφτά παρά τέταρτο το απόγευμα
    english: at 6:45 pm
  19:00:
    target: στις εφτά το απόγευμα
    english: at 7:00 pm
  19:15:
    target: στις εφτά και τέταρτο το απόγευμα
    english: at 7:15 pm
  19:30:
    target: στις εφτά και μισή το απόγευμα
    english: at 7:30 pm
  19:45:
    target: στις οχτώ παρά τέταρτο το βράδυ
    english: at 7:45 pm
  20:00:
    target: στις οχτώ το βράδυ
    english: at 8:00 pm
  20:15:
    target: στις οχτώ και τέταρτο το βράδυ
    english: at 8:15 pm
  20:30:
    target: στις οχτώ και μισή το βράδυ
    english: at 8:30 pm
  20:45:
    target: στις εννιά παρά τέταρτο το βράδυ
    english: at 8:45 pm
  21:00:
    target: στις εννιά το βράδυ
    english: at 9:00 pm
  21:15:
    target: στις εννιά και τέταρτο το βράδυ
    english: at 9:15 pm
  21:30:
    target: στις εννιά και μισή το βράδυ
    english: at 9:30 pm
  21:45:
    target: στις δέκα παρά τέταρτο το βράδυ
    english: at 9:45 pm
  22:00:
    target: στις δέκα το βράδυ
    english: at 10:00 pm
  22:15:
    target: στις δέκα και τέταρτο το βράδυ
    english: at 10:15 pm
  22:30:
    target: στις δέκα και μισή το βράδυ
    english: at 10:30 pm
  22:45:
    target: στις έντεκα παρά τέταρτο το βράδυ
    english: at 10:45 pm
  23:00:
    target: στις έντεκα το βράδυ
    english: at 11:00 pm
  23:15:
    target: στις έντεκα και τέταρτο το βράδυ
    english: at 11:15 pm
  23:30:
    target: στις έντεκα και μισή το βράδυ
    english: at 11:30 pm
  23:45:
    target: στις δώδεκα παρά τέταρτο το βράδυ
    english: at 11:45 pm
