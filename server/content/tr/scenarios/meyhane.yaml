note: >-
  A meyhane evening is slow: cold meze chosen from a tray, then hot starters, then perhaps fish, all shared. Rakı is poured first, then
  water, then ice, and is sipped with food. Book at weekends, and tip the musicians if they play at your table.
sections:
  Sitting down:
    set-menu-or-la:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Fiks menü mü, alakart mı?
      english: Is it a set menu or à la carte?
      responses:
        - target: İkisi de var.
          meaning: We do both.
        - target: Bu gece sadece fiks.
          meaning: Set menu only tonight.
    drinks-included-set-menu:
      target: Fiks menüye içki dahil mi?
      english: Are drinks included in the set menu?
      responses:
        - target: İki duble dahil.
          meaning: Two doubles are included.
        - target: İçki ayrı.
          meaning: Drinks are extra.
    when-traditional-band-start:
      answerInput: time
      target: Fasıl kaçta başlıyor?
      english: When does the traditional band start?
      responses:
        - target: Dokuz gibi.
          meaning: At about nine.
        - target: Bizde müzik yok.
          meaning: We don’t have music.
  Rakı:
    will-you-have-raki:
      speakerRole: staff
      target: Rakı alır mısınız?
      english: Will you have rakı?
      responses:
        - target: Evet, iki duble.
          meaning: Yes, two doubles.
        - target: Biz şarap alalım.
          meaning: We’ll have wine.
    open-half-bottle-raki:
      isKeyPhrase: true
      target: Bir otuz beşlik açar mısınız?
      english: Would you open a half bottle of rakı?
      responses:
        - target: Hangi marka?
          meaning: Which brand?
          answers:
            - target: Siz önerin.
              english: You suggest one.
            - target: Menüde göstereyim.
              english: I’ll show you on the menu.
        - target: Yirmilik de var.
          meaning: There’s a smaller one too.
    which-raki-smoother:
      target: Hangi rakı daha yumuşak?
      english: Which rakı is smoother?
      responses:
        - target: Yaş üzüm rakısı.
          meaning: The fresh-grape one.
        - target: Bunu bir deneyin.
          meaning: Give this one a try.
    shall-add-water-ice:
      speakerRole: staff
      target: Su ve buz koyayım mı?
      english: Shall I add water and ice?
      responses:
        - target: İkisini de.
          meaning: Both.
        - target: Sadece su.
          meaning: Just water.
    well-turnip-juice-with:
      target: Yanına şalgam alalım.
      english: We’ll have turnip juice with it.
      responses:
        - target: Acılı mı, acısız mı?
          meaning: Spicy or mild?
          answers:
            - target: Acılı.
              english: Spicy.
            - target: Acısız.
              english: Mild.
        - target: Kalmadı, soda var.
          meaning: None left; there’s sparkling water.
    dont-drink-alcohol:
      target: Ben içki içmiyorum.
      english: I don’t drink alcohol.
      responses:
        - target: Ayran getireyim mi?
          meaning: Shall I bring ayran?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
        - target: Sorun değil, ne alırsınız?
          meaning: No problem, what will you have?
          answers:
            - target: Su lütfen.
              english: Water, please.
            - target: Bir soda.
              english: A sparkling water.
  Meze and fish:
    may-see-meze-tray:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Meze tepsisini görebilir miyiz?
      english: May we see the meze tray?
      responses:
        - target: Hemen getiriyorum.
          meaning: I’ll bring it now.
        - target: Dolaba buyurun.
          meaning: Come to the cabinet.
    lets-start-with-melon:
      target: Kavun ve beyaz peynirle başlayalım.
      english: Let’s start with melon and white cheese.
      responses:
        - target: Birer dilim mi?
          meaning: A slice each?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: İkişer dilim olsun.
              english: Two slices each.
        - target: Kavun mevsimi değil.
          meaning: Melon’s out of season.
    well-herbed-yoghurt-chilli:
      target: Haydari ve ezme alalım.
      english: We’ll have herbed yoghurt and chilli relish.
      responses:
        - target: Patlıcan da vereyim mi?
          meaning: Aubergine as well?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Hayır, teşekkürler.
              english: No, thank you.
        - target: Ezme acıdır.
          meaning: The relish is hot.
    how-many-meze-two:
      answerInput: number
      target: İki kişiye kaç meze yeter?
      english: How many meze for two?
      responses:
        - target: Dört beş tane.
          meaning: Four or five.
        - target: Üçle başlayın.
          meaning: Start with three.
    cured-bonito:
      target: Lakerda var mı?
      english: Do you have cured bonito?
      responses:
        - target: Kendimiz yapıyoruz.
          meaning: We make our own.
        - target: Bitti, levrek marin var.
          meaning: It’s finished; there’s marinated sea bass.
    which-hot-starters:
      speakerRole: staff
      target: Ara sıcak ne alırsınız?
      english: Which hot starters would you like?
      responses:
        - target: Kalamar ve börek.
          meaning: Squid and börek.
        - target: Biraz sonra.
          meaning: In a little while.
    which-fish-season:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Mevsim balığı hangisi?
      english: Which fish is in season?
      responses:
        - target: Şimdi lüfer zamanı.
          meaning: It’s bluefish time.
        - target: Hamsi çok taze.
          meaning: The anchovies are very fresh.
    fish-priced-by-portion:
      isKeyPhrase: true
      target: Balığın porsiyon fiyatı mı bu, kilo fiyatı mı?
      english: Is that the price of the fish per portion or per kilo?
      responses:
        - target: Kilo, tartıp söyleyeyim.
          meaning: By kilo; I’ll weigh it and tell you.
        - target: Porsiyon fiyatı.
          meaning: By portion.
    bring-things-slowly:
      target: Yavaş yavaş getirin.
      english: Bring things slowly.
      responses:
        - target: Siz söyleyince getiririm.
          meaning: I’ll bring them when you say.
        - target: Masa bütün gece sizin.
          meaning: The table’s yours all night.
  Ending the night:
    request-song:
      target: Şarkı isteyebilir miyiz?
      english: Can we request a song?
      responses:
        - target: Peçeteye yazın.
          meaning: Write it on a napkin.
        - target: Hangisini çalalım?
          meaning: Which shall we play?
          answers:
            - target: Adını yazayım.
              english: I’ll write down the name.
            - target: Siz seçin.
              english: You choose.
    fruit-or-halva:
      speakerRole: staff
      target: Meyve ya da helva alır mısınız?
      english: Will you have fruit or halva?
      responses:
        - target: Sıcak helva alalım.
          meaning: We’ll have hot halva.
        - target: Sadece kahve.
          meaning: Just coffee.
    well-each-one-road:
      target: Birer yolluk alalım.
      english: We’ll each have one for the road.
      responses:
        - target: Bunlar bizden.
          meaning: These are on us.
        - target: Taksi de çağırayım mı?
          meaning: Shall I call a taxi too?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Gerek yok, sağ olun.
              english: No need, thanks.
