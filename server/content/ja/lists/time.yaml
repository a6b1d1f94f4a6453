label: Time
picker: clock
default: 15:00
items:
  00:00:
    target: 午前零時
    pronunciation: gozen reiji
    audioText: 午前れいじ
    english: 12:00 am
  00:15:
    target: 午前零時十五分
    pronunciation: gozen reiji jūgofun
    audioText: 午前れいじじゅうごふん
    english: 12:15 am
  00:30:
    target: 午前零時半
    pronunciation: gozen reijihan
    audioText: 午前れいじ半
    english: 12:30 am
  00:45:
    target: 午前零時四十五分
    pronunciation: gozen reiji yonjūgofun
    audioText: 午前れいじよんじゅうごふん
    english: 12:45 am
  01:00:
    target: 午前一時
    pronunciation: gozen ichiji
    audioText: 午前いちじ
    english: 1:00 am
  01:15:
    target: 午前一時十五分
    pronunciation: gozen ichiji jūgofun
    audioText: 午前いちじじゅうごふん
    english: 1:15 am
  01:30:
    target: 午前一時半
    pronunciation: gozen ichijihan
    audioText: 午前いちじ半
    english: 1:30 am
  01:45:
    target: 午前一時四十五分
    pronunciation: gozen ichiji yonjūgofun
    audioText: 午前いちじよんじゅうごふん
    english: 1:45 am
  02:00:
    target: 午前二時
    pronunciation: gozen niji
    audioText: 午前にじ
    english: 2:00 am
  02:15:
    target: 午前二時十五分
    pronunciation: gozen niji jūgofun
    audioText: 午前にじじゅうごふん
    english: 2:15 am
  02:30:
    target: 午前二時半
    pronunciation: gozen nijihan
    audioText: 午前にじ半
    english: 2:30 am
  02:45:
    target: 午前二時四十五分
    pronunciation: gozen niji yonjūgofun
    audioText: 午前にじよんじゅうごふん
    english: 2:45 am
  03:00:
    target: 午前三時
    pronunciation: gozen sanji
    audioText: 午前さんじ
    english: 3:00 am
  03:15:
    target: 午前三時十五分
    pronunciation: gozen sanji jūgofun
    audioText: 午前さんじじゅうごふん
    english: 3:15 am
  03:30:
    target: 午前三時半
    pronunciation: gozen sanjihan
    audioText: 午前さんじ半
    english: 3:30 am
  03:45:
    target: 午前三時四十五分
    pronunciation: gozen sanji yonjūgofun
    audioText: 午前さんじよんじゅうごふん
    english: 3:45 am
  04:00:
    target: 午前四時
    pronunciation: gozen yoji
    audioText: 午前よじ
    english: 4:00 am
  04:15:
    target: 午前四時十五分
    pronunciation: gozen yoji jūgofun
    audioText: 午前よじじゅうごふん
    english: 4:15 am
  04:30:
    target: 午前四時半
    pronunciation: gozen yojihan
    audioText: 午前よじ半
    english: 4:30 am
  04:45:
    target: 午前四時四十五分
    pronunciation: gozen yoji yonjūgofun
    audioText: 午前よじよんじゅうごふん
    english: 4:45 am
  05:00:
    target: 午前五時
    pronunciation: gozen goji
    audioText: 午前ごじ
    english: 5:00 am
  05:15:
    target: 午前五時十五分
    pronunciation: gozen goji jūgofun
    audioText: 午前ごじじゅうごふん
    english: 5:15 am
  05:30:
    target: 午前五時半
    pronunciation: gozen gojihan
    audioText: 午前ごじ半
    english: 5:30 am
  05:45:
    target: 午前五時四十五分
    pronunciation: gozen goji yonjūgofun
    audioText: 午前ごじよんじゅうごふん
    english: 5:45 am
  06:00:
    target: 午前六時
    pronunciation: gozen rokuji
    audioText: 午前ろくじ
    english: 6:00 am
  06:15:
    target: 午前六時十五分
    pronunciation: gozen rokuji jūgofun
    audioText: 午前ろくじじゅうごふん
    english: 6:15 am
  06:30:
    target: 午前六時半
    pronunciation: gozen rokujihan
    audioText: 午前ろくじ半
    english: 6:30 am
  06:45:
    target: 午前六時四十五分
    pronunciation: gozen rokuji yonjūgofun
    audioText: 午前ろくじよんじゅうごふん
    english: 6:45 am
  07:00:
    target: 午前七時
    pronunciation: gozen shichiji
    audioText: 午前しちじ
    english: 7:00 am
  07:15:
    target: 午前七時十五分
    pronunciation: gozen shichiji jūgofun
    audioText: 午前しちじじゅうごふん
    english: 7:15 am
  07:30:
    target: 午前七時半
    pronunciation: gozen shichijihan
    audioText: 午前しちじ半
    english: 7:30 am
  07:45:
    target: 午前七時四十五分
    pronunciation: gozen shichiji yonjūgofun
    audioText: 午前しちじよんじゅうごふん
    english: 7:45 am
  08:00:
    target: 午前八時
    pronunciation: gozen hachiji
    audioText: 午前ハチジ
    english: 8:00 am
  08:15:
    target: 午前八時十五分
    pronunciation: gozen hachiji jūgofun
    audioText: 午前ハチジじゅうごふん
    english: 8:15 am
  08:30:
    target: 午前八時半
    pronunciation: gozen hachijihan
    audioText: 午前ハチジ半
    english: 8:30 am
  08:45:
    target: 午前八時四十五分
    pronunciation: gozen hachiji yonjūgofun
    audioText: 午前ハチジよんじゅうごふん
    english: 8:45 am
  09:00:
    target: 午前九時
    pronunciation: gozen kuji
    audioText: 午前くじ
    english: 9:00 am
  09:15:
    target: 午前九時十五分
    pronunciation: gozen kuji jūgofun
    audioText: 午前くじじゅうごふん
    english: 9:15 am
  09:30:
    target: 午前九時半
    pronunciation: gozen kujihan
    audioText: 午前くじ半
    english: 9:30 am
  09:45:
    target: 午前九時四十五分
    pronunciation: gozen kuji yonjūgofun
    audioText: 午前くじよんじゅうごふん
    english: 9:45 am
  10:00:
    target: 午前十時
    pronunciation: gozen jūji
    audioText: 午前じゅうじ
    english: 10:00 am
  10:15:
    target: 午前十時十五分
    pronunciation: gozen jūji jūgofun
    audioText: 午前じゅうじじゅうごふん
    english: 10:15 am
  10:30:
    target: 午前十時半
    pronunciation: gozen jūjihan
    audioText: 午前じゅうじ半
    english: 10:30 am
  10:45:
    target: 午前十時四十五分
    pronunciation: gozen jūji yonjūgofun
    audioText: 午前じゅうじよんじゅうごふん
    english: 10:45 am
  11:00:
    target: 午前十一時
    pronunciation: gozen jūichiji
    audioText: 午前じゅういちじ
    english: 11:00 am
  11:15:
    target: 午前十一時十五分
    pronunciation: gozen jūichiji jūgofun
    audioText: 午前じゅういちじじゅうごふん
    english: 11:15 am
  11:30:
    target: 午前十一時半
    pronunciation: gozen jūichijihan
    audioText: 午前じゅういちじ半
    english: 11:30 am
  11:45:
    target: 午前十一時四十五分
    pronunciation: gozen jūichiji yonjūgofun
    audioText: 午前じゅういちじよんじゅうごふん
    english: 11:45 am
  12:00:
    target: 昼の十二時
    pronunciation: hiru no jūniji
    audioText: 昼のじゅうにじ
    english: 12:00 pm
  12:15:
    target: 昼の十二時十五分
    pronunciation: hiru no jūniji jūgofun
    audioText: 昼のじゅうにじじゅうごふん
    english: 12:15 pm
  12:30:
    target: 昼の十二時半
    pronunciation: hiru no jūnijihan
    audioText: 昼のじゅうにじ半
    english: 12:30 pm
  12:45:
    target: 昼の十二時四十五分
    pronunciation: hiru no jūniji yonjūgofun
    audioText: 昼のじゅうにじよんじゅうごふん
    english: 12:45 pm
  13:00:
    target: 午後一時
    pronunciation: gogo ichiji
    audioText: 午後いちじ
    english: 1:00 pm
  13:15:
    target: 午後一時十五分
    pronunciation: gogo ichiji jūgofun
    audioText: 午後いちじじゅうごふん
    english: 1:15 pm
  13:30:
    target: 午後一時半
    pronunciation: gogo ichijihan
    audioText: 午後いちじ半
    english: 1:30 pm
  13:45:
    target: 午後一時四十五分
    pronunciation: gogo ichiji yonjūgofun
    audioText: 午後いちじよんじゅうごふん
    english: 1:45 pm
  14:00:
    target: 午後二時
    pronunciation: gogo niji
    audioText: 午後にじ
    english: 2:00 pm
  14:15:
    target: 午後二時十五分
    pronunciation: gogo niji jūgofun
    audioText: 午後にじじゅうごふん
    english: 2:15 pm
  14:30:
    target: 午後二時半
    pronunciation: gogo nijihan
    audioText: 午後にじ半
    english: 2:30 pm
  14:45:
    target: 午後二時四十五分
    pronunciation: gogo niji yonjūgofun
    audioText: 午後にじよんじゅうごふん
    english: 2:45 pm
  15:00:
    target: 午後三時
    pronunciation: gogo sanji
    audioText: 午後さんじ
    english: 3:00 pm
  15:15:
    target: 午後三時十五分
    pronunciation: gogo sanji jūgofun
    audioText: 午後さんじじゅうごふん
    english: 3:15 pm
  15:30:
    target: 午後三時半
    pronunciation: gogo sanjihan
    audioText: 午後さんじ半
    english: 3:30 pm
  15:45:
    target: 午後三時四十五分
    pronunciation: gogo sanji yonjūgofun
    audioText: 午後さんじよんじゅうごふん
    english: 3:45 pm
  16:00:
    target: 午後四時
    pronunciation: gogo yoji
    audioText: 午後よじ
    english: 4:00 pm
  16:15:
    target: 午後四時十五分
    pronunciation: gogo yoji jūgofun
    audioText: 午後よじじゅうごふん
    english: 4:15 pm
  16:30:
    target: 午後四時半
    pronunciation: gogo yojihan
    audioText: 午後よじ半
    english: 4:30 pm
  16:45:
    target: 午後四時四十五分
    pronunciation: gogo yoji yonjūgofun
    audioText: 午後よじよんじゅうごふん
    english: 4:45 pm
  17:00:
    target: 午後五時
    pronunciation: gogo goji
    audioText: 午後ごじ
    english: 5:00 pm
  17:15:
    target: 午後五時十五分
    pronunciation: gogo goji jūgofun
    audioText: 午後ごじじゅうごふん
    english: 5:15 pm
  17:30:
    target: 午後五時半
    pronunciation: gogo gojihan
    audioText: 午後ごじ半
    english: 5:30 pm
  17:45:
    target: 午後五時四十五分
    pronunciation: gogo goji yonjūgofun
    audioText: 午後ごじよんじゅうごふん
    english: 5:45 pm
  18:00:
    target: 午後六時
    pronunciation: gogo rokuji
    audioText: 午後ろくじ
    english: 6:00 pm
  18:15:
    target: 午後六時十五分
    pronunciation: gogo rokuji jūgofun
    audioText: 午後ろくじじゅうごふん
    english: 6:15 pm
  18:30:
    target: 午後六時半
    pronunciation: gogo rokujihan
    audioText: 午後ろくじ半
    english: 6:30 pm
  18:45:
    target: 午後六時四十五分
    pronunciation: gogo rokuji yonjūgofun
    audioText: 午後ろくじよんじゅうごふん
    english: 6:45 pm
  19:00:
    target: 午後七時
    pronunciation: gogo shichiji
    audioText: 午後しちじ
    english: 7:00 pm
  19:15:
    target: 午後七時十五分
    pronunciation: gogo shichiji jūgofun
    audioText: 午後しちじじゅうごふん
    english: 7:15 pm
  19:30:
    target: 午後七時半
    pronunciation: gogo shichijihan
    audioText: 午後しちじ半
    english: 7:30 pm
  19:45:
    target: 午後七時四十五分
    pronunciation: gogo shichiji yonjūgofun
    audioText: 午後しちじよんじゅうごふん
    english: 7:45 pm
  20:00:
    target: 午後八時
    pronunciation: gogo hachiji
    audioText: 午後ハチジ
    english: 8:00 pm
  20:15:
    target: 午後八時十五分
    pronunciation: gogo hachiji jūgofun
    audioText: 午後ハチジじゅうごふん
    english: 8:15 pm
  20:30:
    target: 午後八時半
    pronunciation: gogo hachijihan
    audioText: 午後ハチジ半
    english: 8:30 pm
  20:45:
    target: 午後八時四十五分
    pronunciation: gogo hachiji yonjūgofun
    audioText: 午後ハチジよんじゅうごふん
    english: 8:45 pm
  21:00:
    target: 午後九時
    pronunciation: gogo kuji
    audioText: 午後くじ
    english: 9:00 pm
  21:15:
    target: 午後九時十五分
    pronunciation: gogo kuji jūgofun
    audioText: 午後くじじゅうごふん
    english: 9:15 pm
  21:30:
    target: 午後九時半
    pronunciation: gogo kujihan
    audioText: 午後くじ半
    english: 9:30 pm
  21:45:
    target: 午後九時四十五分
    pronunciation: gogo kuji yonjūgofun
    audioText: 午後くじよんじゅうごふん
    english: 9:45 pm
  22:00:
    target: 午後十時
    pronunciation: gogo jūji
    audioText: 午後じゅうじ
    english: 10:00 pm
  22:15:
    target: 午後十時十五分
    pronunciation: gogo jūji jūgofun
    audioText: 午後じゅうじじゅうごふん
    english: 10:15 pm
  22:30:
    target: 午後十時半
    pronunciation: gogo jūjihan
    audioText: 午後じゅうじ半
    english: 10:30 pm
  22:45:
    target: 午後十時四十五分
    pronunciation: gogo jūji yonjūgofun
    audioText: 午後じゅうじよんじゅうごふん
    english: 10:45 pm
  23:00:
    target: 午後十一時
    pronunciation: gogo jūichiji
    audioText: 午後じゅういちじ
    english: 11:00 pm
  23:15:
    target: 午後十一時十五分
    pronunciation: gogo jūichiji jūgofun
    audioText: 午後じゅういちじじゅうごふん
    english: 11:15 pm
  23:30:
    target: 午後十一時半
    pronunciation: gogo jūichijihan
    audioText: 午後じゅういちじ半
    english: 11:30 pm
  23:45:
    target: 午後十一時四十五分
    pronunciation: gogo jūichiji yonjūgofun
    audioText: 午後じゅういちじよんじゅうごふん
    english: 11:45 pm
