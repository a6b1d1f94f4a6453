label: Time
picker: clock
default: 20:00
items:
  00:00:
    target: για τις δώδεκα τα μεσάνυχτα
    english: for midnight
  00:15:
    target: για τις δώδεκα και τέταρτο τη νύχτα
    english: for 12:15 am
  00:30:
    target: για τις δώδεκα και μισή τη νύχτα
    english: for 12:30 am
  00:45:
    target: για τη μία παρά τέταρτο τη νύχτα
    english: for 12:45 am
  01:00:
    target: για τη μία τη νύχτα
    english: for 1:00 am
  01:15:
    target: για τη μία και τέταρτο τη νύχτα
    english: for 1:15 am
  01:30:
    target: για τη μία και μισή τη νύχτα
    english: for 1:30 am
  01:45:
    target: για τις δύο παρά τέταρτο τη νύχτα
    english: for 1:45 am
  02:00:
    target: για τις δύο τη νύχτα
    english: for 2:00 am
  02:15:
    target: για τις δύο και τέταρτο τη νύχτα
    english: for 2:15 am
  02:30:
    target: για τις δύο και μισή τη νύχτα
    english: for 2:30 am
  02:45:
    target: για τις τρεις παρά τέταρτο τη νύχτα
    english: for 2:45 am
  03:00:
    target: για τις τρεις τη νύχτα
    english: for 3:00 am
  03:15:
    target: για τις τρεις και τέταρτο τη νύχτα
    english: for 3:15 am
  03:30:
    target: για τις τρεις και μισή τη νύχτα
    english: for 3:30 am
  03:45:
    target: για τις τέσσερις παρά τέταρτο το πρωί
    english: for 3:45 am
  04:00:
    target: για τις τέσσερις το πρωί
    english: for 4:00 am
  04:15:
    target: για τις τέσσερις και τέταρτο το πρωί
    english: for 4:15 am
  04:30:
    target: για τις τέσσερις και μισή το πρωί
    english: for 4:30 am
  04:45:
    target: για τις πέντε παρά τέταρτο το πρωί
    english: for 4:45 am
  05:00:
    target: για τις πέντε το πρωί
    english: for 5:00 am
  05:15:
    target: για τις πέντε και τέταρτο το πρωί
    english: for 5:15 am
  05:30:
    target: για τις πέντε και μισή το πρωί
    english: for 5:30 am
  05:45:
    target: για τις έξι παρά τέταρτο το πρωί
    english: for 5:45 am
  06:00:
    target: για τις έξι το πρωί
    english: for 6:00 am
  06:15:
    target: για τις έξι και τέταρτο το πρωί
    english: for 6:15 am
  06:30:
    target: για τις έξι και μισή το πρωί
    english: for 6:30 am
  06:45:
    target: για τις εφτά παρά τέταρτο το πρωί
    english: for 6:45 am
  07:00:
    target: για τις εφτά το πρωί
    english: for 7:00 am
  07:15:
    target: για τις εφτά και τέταρτο το πρωί
    english: for 7:15 am
  07:30:
    target: για τις εφτά και μισή το πρωί
    english: for 7:30 am
  07:45:
    target: για τις οχτώ παρά τέταρτο το πρωί
    english: for 7:45 am
  08:00:
    target: για τις οχτώ το πρωί
    english: for 8:00 am
  08:15:
    target: για τις οχτώ και τέταρτο το πρωί
    english: for 8:15 am
  08:30:
    target: για τις οχτώ και μισή το πρωί
    english: for 8:30 am
  08:45:
    target: για τις εννιά παρά τέταρτο το πρωί
    english: for 8:45 am
  09:00:
    target: για τις εννιά το πρωί
    english: for 9:00 am
  09:15:
    target: για τις εννιά και τέταρτο το πρωί
    english: for 9:15 am
  09:30:
    target: για τις εννιά και μισή το πρωί
    english: for 9:30 am
  09:45:
    target: για τις δέκα παρά τέταρτο το πρωί
    english: for 9:45 am
  10:00:
    target: για τις δέκα το πρωί
    english: for 10:00 am
  10:15:
    target: για τις δέκα και τέταρτο το πρωί
    english: for 10:15 am
  10:30:
    target: για τις δέκα και μισή το πρωί
    english: for 10:30 am
  10:45:
    target: για τις έντεκα παρά τέταρτο το πρωί
    english: for 10:45 am
  11:00:
    target: για τις έντεκα το πρωί
    english: for 11:00 am
  11:15:
    target: για τις έντεκα και τέταρτο το πρωί
    english: for 11:15 am
  11:30:
    target: για τις έντεκα και μισή το πρωί
    english: for 11:30 am
  11:45:
    target: για τις δώδεκα παρά τέταρτο το μεσημέρι
    english: for 11:45 am
  12:00:
    target: για τις δώδεκα το μεσημέρι
    english: for noon
  12:15:
    target: για τις δώδεκα και τέταρτο το μεσημέρι
    english: for 12:15 pm
  12:30:
    target: για τις δώδεκα και μισή το μεσημέρι
    english: for 12:30 pm
  12:45:
    target: για τη μία παρά τέταρτο το μεσημέρι
    english: for 12:45 pm
  13:00:
    target: για τη μία το μεσημέρι
    english: for 1:00 pm
  13:15:
    target: για τη μία και τέταρτο το μεσημέρι
    english: for 1:15 pm
  13:30:
    target: για τη μία και μισή το μεσημέρι
    english: for 1:30 pm
  13:45:
    target: για τις δύο παρά τέταρτο το μεσημέρι
    english: for 1:45 pm
  14:00:
    target: για τις δύο το μεσημέρι
    english: for 2:00 pm
  14:15:
    target: για τις δύο και τέταρτο το μεσημέρι
    english: for 2:15 pm
  14:30:
    target: για τις δύο και μισή το μεσημέρι
    english: for 2:30 pm
  14:45:
    target: για τις τρεις παρά τέταρτο το μεσημέρι
    english: for 2:45 pm
  15:00:
    target: για τις τρεις το μεσημέρι
    english: for 3:00 pm
  15:15:
    target: για τις τρεις και τέταρτο το μεσημέρι
    english: for 3:15 pm
  15:30:
    target: για τις τρεις και μισή το μεσημέρι
    english: for 3:30 pm
  15:45:
    target: για τις τέσσερις παρά τέταρτο το απόγευμα
    english: for 3:45 pm
  16:00:
    target: για τις τέσσερις το απόγευμα
    english: for 4:00 pm
  16:15:
    target: για τις τέσσερις και τέταρτο το απόγευμα
    english: for 4:15 pm
  16:30:
    target: για τις τέσσερις και μισή το απόγευμα
    english: for 4:30 pm
  16:45:
    target: για τις πέντε παρά τέταρτο το απόγευμα
    english: for 4:45 pm
  17:00:
    target: για τις πέντε το απόγευμα
    english: for 5:00 pm
  17:15:
    target: για τις πέντε και τέταρτο το απόγευμα
    english: for 5:15 pm
  17:30:
    target: για τις πέντε και μισή το απόγευμα
    english: for 5:30 pm
  17:45:
    target: για τις έξι παρά τέταρτο το απόγευμα
    english: for 5:45 pm
  18:00:
    target: για τις έξι το απόγευμα
    english: for 6:00 pm
  18:15:
    target: για τις έξι και τέταρτο το απόγευμα
    english: for 6:15 pm
  18:30:
    target: για τις έξι και μισή το απόγευμα
    english: for 6:30 pm
  18:45:
    target: για τις εφτά παρά τέταρτο το απόγευμα
    english: for 6:45 pm
  19:00:
    target: για τις εφτά το απόγευμα
    english: for 7:00 pm
  19:15:
    target: για τις εφτά και τέταρτο το απόγευμα
    english: for 7:15 pm
  19:30:
    target: για τις εφτά και μισή το απόγευμα
    english: for 7:30 pm
  19:45:
    target: για τις οχτώ παρά τέταρτο το βράδυ
    english: for 7:45 pm
  20:00:
    target: για τις οχτώ το βράδυ
    english: for 8:00 pm
  20:15:
    target: για τις οχτώ και τέταρτο το βράδυ
    english: for 8:15 pm
  20:30:
    target: για τις οχτώ και μισή το βράδυ
    english: for 8:30 pm
  20:45:
    target: για τις εννιά παρά τέταρτο το βράδυ
    english: for 8:45 pm
  21:00:
    target: για τις εννιά το βράδυ
    english: for 9:00 pm
  21:15:
    target: για τις εννιά και τέταρτο το βράδυ
    english: for 9:15 pm
  21:30:
    target: για τις εννιά και μισή το βράδυ
    english: for 9:30 pm
  21:45:
    target: για τις δέκα παρά τέταρτο το βράδυ
    english: for 9:45 pm
  22:00:
    target: για τις δέκα το βράδυ
    english: for 10:00 pm
  22:15:
    target: για τις δέκα και τέταρτο το βράδυ
    english: for 10:15 pm
  22:30:
    target: για τις δέκα και μισή το βράδυ
    english: for 10:30 pm
  22:45:
    target: για τις έντεκα παρά τέταρτο το βράδυ
    english: for 10:45 pm
  23:00:
    target: για τις έντεκα το βράδυ
    english: for 11:00 pm
  23:15:
    target: για τις έντεκα και τέταρτο το βράδυ
    english: for 11:15 pm
  23:30:
    target: για τις έντεκα και μισή το βράδυ
    english: for 11:30 pm
  23:45:
    target: για τις δώδεκα παρά τέταρτο το βράδυ
    english: for 11:45 pm
