label: Until
picker: clock
default: 17:00
items:
  00:00:
    target: μέχρι τις δώδεκα τα μεσάνυχτα
    english: until midnight
  00:15:
    target: μέχρι τις δώδεκα και τέταρτο τη νύχτα
    english: until 12:15 am
  00:30:
    target: μέχρι τις δώδεκα και μισή τη νύχτα
    english: until 12:30 am
  00:45:
    target: μέχρι τη μία παρά τέταρτο τη νύχτα
    english: until 12:45 am
  01:00:
    target: μέχρι τη μία τη νύχτα
    english: until 1:00 am
  01:15:
    target: μέχρι τη μία και τέταρτο τη νύχτα
    english: until 1:15 am
  01:30:
    target: μέχρι τη μία και μισή τη νύχτα
    english: until 1:30 am
  01:45:
    target: μέχρι τις δύο παρά τέταρτο τη νύχτα
    english: until 1:45 am
  02:00:
    target: μέχρι τις δύο τη νύχτα
    english: until 2:00 am
  02:15:
    target: μέχρι τις δύο και τέταρτο τη νύχτα
    english: until 2:15 am
  02:30:
    target: μέχρι τις δύο και μισή τη νύχτα
    english: until 2:30 am
  02:45:
    target: μέχρι τις τρεις παρά τέταρτο τη νύχτα
    english: until 2:45 am
  03:00:
    target: μέχρι τις τρεις τη νύχτα
    english: until 3:00 am
  03:15:
    target: μέχρι τις τρεις και τέταρτο τη νύχτα
    english: until 3:15 am
  03:30:
    target: μέχρι τις τρεις και μισή τη νύχτα
    english: until 3:30 am
  03:45:
    target: μέχρι τις τέσσερις παρά τέταρτο το πρωί
    english: until 3:45 am
  04:00:
    target: μέχρι τις τέσσερις το πρωί
    english: until 4:00 am
  04:15:
    target: μέχρι τις τέσσερις και τέταρτο το πρωί
    english: until 4:15 am
  04:30:
    target: μέχρι τις τέσσερις και μισή το πρωί
    english: until 4:30 am
  04:45:
    target: μέχρι τις πέντε παρά τέταρτο το πρωί
    english: until 4:45 am
  05:00:
    target: μέχρι τις πέντε το πρωί
    english: until 5:00 am
  05:15:
    target: μέχρι τις πέντε και τέταρτο το πρωί
    english: until 5:15 am
  05:30:
    target: μέχρι τις πέντε και μισή το πρωί
    english: until 5:30 am
  05:45:
    target: μέχρι τις έξι παρά τέταρτο το πρωί
    english: until 5:45 am
  06:00:
    target: μέχρι τις έξι το πρωί
    english: until 6:00 am
  06:15:
    target: μέχρι τις έξι και τέταρτο το πρωί
    english: until 6:15 am
  06:30:
    target: μέχρι τις έξι και μισή το πρωί
    english: until 6:30 am
  06:45:
    target: μέχρι τις εφτά παρά τέταρτο το πρωί
    english: until 6:45 am
  07:00:
    target: μέχρι τις εφτά το πρωί
    english: until 7:00 am
  07:15:
    target: μέχρι τις εφτά και τέταρτο το πρωί
    english: until 7:15 am
  07:30:
    target: μέχρι τις εφτά και μισή το πρωί
    english: until 7:30 am
  07:45:
    target: μέχρι τις οχτώ παρά τέταρτο το πρωί
    english: until 7:45 am
  08:00:
    target: μέχρι τις οχτώ το πρωί
    english: until 8:00 am
  08:15:
    target: μέχρι τις οχτώ και τέταρτο το πρωί
    english: until 8:15 am
  08:30:
    target: μέχρι τις οχτώ και μισή το πρωί
    english: until 8:30 am
  08:45:
    target: μέχρι τις εννιά παρά τέταρτο το πρωί
    english: until 8:45 am
  09:00:
    target: μέχρι τις εννιά το πρωί
    english: until 9:00 am
  09:15:
    target: μέχρι τις εννιά και τέταρτο το πρωί
    english: until 9:15 am
  09:30:
    target: μέχρι τις εννιά και μισή το πρωί
    english: until 9:30 am
  09:45:
    target: μέχρι τις δέκα παρά τέταρτο το πρωί
    english: until 9:45 am
  10:00:
    target: μέχρι τις δέκα το πρωί
    english: until 10:00 am
  10:15:
    target: μέχρι τις δέκα και τέταρτο το πρωί
    english: until 10:15 am
  10:30:
    target: μέχρι τις δέκα και μισή το πρωί
    english: until 10:30 am
  10:45:
    target: μέχρι τις έντεκα παρά τέταρτο το πρωί
    english: until 10:45 am
  11:00:
    target: μέχρι τις έντεκα το πρωί
    english: until 11:00 am
  11:15:
    target: μέχρι τις έντεκα και τέταρτο το πρωί
    english: until 11:15 am
  11:30:
    target: μέχρι τις έντεκα και μισή το πρωί
    english: until 11:30 am
  11:45:
    target: μέχρι τις δώδεκα παρά τέταρτο το μεσημέρι
    english: until 11:45 am
  12:00:
    target: μέχρι τις δώδεκα το μεσημέρι
    english: until noon
  12:15:
    target: μέχρι τις δώδεκα και τέταρτο το μεσημέρι
    english: until 12:15 pm
  12:30:
    target: μέχρι τις δώδεκα και μισή το μεσημέρι
    english: until 12:30 pm
  12:45:
    target: μέχρι τη μία παρά τέταρτο το μεσημέρι
    english: until 12:45 pm
  13:00:
    target: μέχρι τη μία το μεσημέρι
    english: until 1:00 pm
  13:15:
    target: μέχρι τη μία και τέταρτο το μεσημέρι
    english: until 1:15 pm
  13:30:
    target: μέχρι τη μία και μισή το μεσημέρι
    english: until 1:30 pm
  13:45:
    target: μέχρι τις δύο παρά τέταρτο το μεσημέρι
    english: until 1:45 pm
  14:00:
    target: μέχρι τις δύο το μεσημέρι
    english: until 2:00 pm
  14:15:
    target: μέχρι τις δύο και τέταρτο το μεσημέρι
    english: until 2:15 pm
  14:30:
    target: μέχρι τις δύο και μισή το μεσημέρι
    english: until 2:30 pm
  14:45:
    target: μέχρι τις τρεις παρά τέταρτο το μεσημέρι
    english: until 2:45 pm
  15:00:
    target: μέχρι τις τρεις το μεσημέρι
    english: until 3:00 pm
  15:15:
    target: μέχρι τις τρεις και τέταρτο το μεσημέρι
    english: until 3:15 pm
  15:30:
    target: μέχρι τις τρεις και μισή το μεσημέρι
    english: until 3:30 pm
  15:45:
    target: μέχρι τις τέσσερις παρά τέταρτο το απόγευμα
    english: until 3:45 pm
  16:00:
    target: μέχρι τις τέσσερις το απόγευμα
    english: until 4:00 pm
  16:15:
    target: μέχρι τις τέσσερις και τέταρτο το απόγευμα
    english: until 4:15 pm
  16:30:
    target: μέχρι τις τέσσερις και μισή το απόγευμα
    english: until 4:30 pm
  16:45:
    target: μέχρι τις πέντε παρά τέταρτο το απόγευμα
    english: until 4:45 pm
  17:00:
    target: μέχρι τις πέντε το απόγευμα
    english: until 5:00 pm
  17:15:
    target: μέχρι τις πέντε και τέταρτο το απόγευμα
    english: until 5:15 pm
  17:30:
    target: μέχρι τις πέντε και μισή το απόγευμα
    english: until 5:30 pm
  17:45:
    target: μέχρι τις έξι παρά τέταρτο το απόγευμα
    english: until 5:45 pm
  18:00:
    target: μέχρι τις έξι το απόγευμα
    english: until 6:00 pm
  18:15:
    target: μέχρι τις έξι και τέταρτο το απόγευμα
    english: until 6:15 pm
  18:30:
    target: μέχρι τις έξι και μισή το απόγευμα
    english: until 6:30 pm
  18:45:
    target: μέχρι τις εφτά παρά τέταρτο το απόγευμα
    english: until 6:45 pm
  19:00:
    target: μέχρι τις εφτά το απόγευμα
    english: until 7:00 pm
  19:15:
    target: μέχρι τις εφτά και τέταρτο το απόγευμα
    english: until 7:15 pm
  19:30:
    target: μέχρι τις εφτά και μισή το απόγευμα
    english: until 7:30 pm
  19:45:
    target: μέχρι τις οχτώ παρά τέταρτο το βράδυ
    english: until 7:45 pm
  20:00:
    target: μέχρι τις οχτώ το βράδυ
    english: until 8:00 pm
  20:15:
    target: μέχρι τις οχτώ και τέταρτο το βράδυ
    english: until 8:15 pm
  20:30:
    target: μέχρι τις οχτώ και μισή το βράδυ
    english: until 8:30 pm
  20:45:
    target: μέχρι τις εννιά παρά τέταρτο το βράδυ
    english: until 8:45 pm
  21:00:
    target: μέχρι τις εννιά το βράδυ
    english: until 9:00 pm
  21:15:
    target: μέχρι τις εννιά και τέταρτο το βράδυ
    english: until 9:15 pm
  21:30:
    target: μέχρι τις εννιά και μισή το βράδυ
    english: until 9:30 pm
  21:45:
    target: μέχρι τις δέκα παρά τέταρτο το βράδυ
    english: until 9:45 pm
  22:00:
    target: μέχρι τις δέκα το βράδυ
    english: until 10:00 pm
  22:15:
    target: μέχρι τις δέκα και τέταρτο το βράδυ
    english: until 10:15 pm
  22:30:
    target: μέχρι τις δέκα και μισή το βράδυ
    english: until 10:30 pm
  22:45:
    target: μέχρι τις έντεκα παρά τέταρτο το βράδυ
    english: until 10:45 pm
  23:00:
    target: μέχρι τις έντεκα το βράδυ
    english: until 11:00 pm
  23:15:
    target: μέχρι τις έντεκα και τέταρτο το βράδυ
    english: until 11:15 pm
  23:30:
    target: μέχρι τις έντεκα και μισή το βράδυ
    english: until 11:30 pm
  23:45:
    target: μέχρι τις δώδεκα παρά τέταρτο το βράδυ
    english: until 11:45 pm
