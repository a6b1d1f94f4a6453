note: >-
  A greeting before any request goes a long way, and “Kolay gelsin” suits anyone who is working. A quick upward nod with raised eyebrows,
  often with a tut, means no. “Var” means there is and “yok” means there isn’t.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: Merhaba.
      english: Hello.
      responses:
        - target: Merhaba, hoş geldiniz.
          meaning: Hello, welcome.
        - target: Buyurun.
          meaning: How can I help?
          answers:
            - target: Bir şey soracaktım.
              english: I wanted to ask something.
            - target: Sadece bakıyorum.
              english: I’m just looking.
    good-morning:
      intent: say_good_morning
      target: Günaydın.
      english: Good morning.
      responses:
        - target: Günaydın, nasılsınız?
          meaning: Good morning, how are you?
          answers:
            - target: İyiyim, teşekkürler.
              english: I’m well, thank you.
            - target: İyiyim, siz nasılsınız?
              english: I’m well. How are you?
        - target: Size de günaydın.
          meaning: Good morning to you too.
    good-evening:
      intent: say_good_evening
      target: İyi akşamlar.
      english: Good evening.
      responses:
        - target: İyi akşamlar, buyurun.
          meaning: Good evening, come in.
        - target: Size de.
          meaning: And to you.
    may-work-go-easily:
      target: Kolay gelsin.
      english: May your work go easily.
      responses:
        - target: Sağ olun.
          meaning: Thanks.
        - target: Teşekkürler, buyurun.
          meaning: Thank you, how can I help?
          answers:
            - target: Bir şey soracaktım.
              english: I wanted to ask something.
            - target: Sadece bakıyorum.
              english: I’m just looking.
    how-are-you:
      target: Nasılsınız?
      english: How are you?
      responses:
        - target: İyiyim, siz?
          meaning: I’m well, and you?
          answers:
            - target: Ben de iyiyim.
              english: I’m well too.
            - target: Biraz yorgunum.
              english: I’m a little tired.
        - target: Çok şükür.
          meaning: Fine, thank God.
    whats-name:
      intent: ask_name
      target: Adınız ne?
      english: What’s your name?
      responses:
        - target: Ayşe, sizin?
          meaning: Ayşe, and yours?
          answers:
            - target: Benim adım {name}.
              english: My name is {name}.
              slots: {name: first_name}
            - target: Memnun oldum.
              english: Pleased to meet you.
        - target: Ben Mehmet.
          meaning: I’m Mehmet.
    pleased-meet:
      target: Memnun oldum.
      english: Pleased to meet you.
      responses:
        - target: Ben de.
          meaning: Me too.
        - target: Nerelisiniz?
          meaning: Where are you from?
          answers:
            - target: '{country} geliyorum.'
              english: I’m {country}.
              slots: {country: from_country}
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
    goodbye-when-leaving:
      intent: say_goodbye
      target: Hoşça kalın.
      english: Goodbye (when you are leaving).
      responses:
        - target: Güle güle.
          meaning: Goodbye.
        - target: İyi yolculuklar.
          meaning: Have a good journey.
    say-good-night:
      intent: say_good_night
      target: İyi geceler.
      english: Good night.
      responses:
        - target: Size de iyi geceler.
          meaning: Good night to you too.
        - target: İyi uykular.
          meaning: Sleep well.
    hi-informal:
      target: Selam!
      english: Hi! (informal)
      responses:
        - target: Selam, ne haber?
          meaning: Hi, how’s it going?
          answers:
            - target: İyilik, senden?
              english: Fine, and you?
            - target: Fena değil.
              english: Not bad.
        - target: Merhaba, hoş geldin!
          meaning: Hello, welcome!
    see-you:
      target: Görüşürüz!
      english: See you!
      responses:
        - target: Görüşmek üzere!
          meaning: See you soon!
        - target: Güle güle!
          meaning: Goodbye!
    reply-to-welcome:
      target: Hoş bulduk.
      english: Glad to be here. (the reply to “welcome”)
      responses:
        - target: Buyurun, geçin.
          meaning: Do come in.
        - target: Şöyle oturun.
          meaning: Have a seat here.
  Courtesy:
    thank-you:
      intent: say_thank_you
      target: Teşekkür ederim.
      english: Thank you.
      responses:
        - target: Rica ederim.
          meaning: You’re welcome.
        - target: Bir şey değil.
          meaning: It’s nothing.
    yes-please:
      intent: say_yes
      target: Evet, lütfen.
      english: Yes, please.
      responses:
        - target: Buyurun.
          meaning: Here you are.
        - target: Hemen.
          meaning: Right away.
    no-thank:
      intent: say_no
      target: Hayır, teşekkürler.
      english: No, thank you.
      responses:
        - target: Emin misiniz?
          meaning: Are you sure?
          answers:
            - target: Eminim, sağ olun.
              english: I’m sure, thanks.
            - target: Peki, olur.
              english: All right, then.
        - target: Peki.
          meaning: All right.
    excuse-me:
      intent: say_excuse_me
      target: Affedersiniz.
      english: Excuse me.
      responses:
        - target: Efendim?
          meaning: Yes?
          answers:
            - target: Bir şey sorabilir miyim?
              english: May I ask something?
            - target: Geçebilir miyim?
              english: May I get past?
        - target: Buyurun, geçin.
          meaning: Go ahead, come through.
    im-sorry:
      intent: say_sorry
      target: Özür dilerim.
      english: I’m sorry.
      responses:
        - target: Önemli değil.
          meaning: It doesn’t matter.
        - target: Sorun yok.
          meaning: No problem.
    would-you-help-me:
      intent: ask_help
      target: Yardım eder misiniz?
      english: Would you help me?
      responses:
        - target: Tabii, ne lazım?
          meaning: Sure, what do you need?
          answers:
            - target: Göstereyim.
              english: Let me show you.
            - target: Bu adresi arıyorum.
              english: I’m looking for this address.
        - target: Şu görevliye sorun.
          meaning: Ask that attendant.
    say-please:
      intent: say_please
      target: Lütfen.
      english: Please.
      responses:
        - target: Tabii.
          meaning: Of course.
        - target: Maalesef olmaz.
          meaning: I’m afraid not.
    say-welcome:
      intent: say_welcome
      target: Rica ederim.
      english: You’re welcome.
      responses:
        - target: Çok naziksiniz.
          meaning: That’s very kind of you.
        - target: İyi günler.
          meaning: Have a good day.
    say-ok:
      intent: say_ok
      target: Tamam, olur.
      english: That’s fine.
      responses:
        - target: Anlaştık.
          meaning: That’s settled.
        - target: Tamam o zaman.
          meaning: All right, then.
    ask-get-past:
      intent: ask_get_past
      target: Pardon, geçebilir miyim?
      english: Sorry, may I get past?
      responses:
        - target: Tabii, geçin.
          meaning: Of course, go through.
        - target: Bir saniye.
          meaning: One second.
  Understanding:
    speak-english:
      intent: ask_speak_english
      target: İngilizce biliyor musunuz?
      english: Do you speak English?
      responses:
        - target: Biraz.
          meaning: A little.
        - target: Hayır, birini çağırayım.
          meaning: No, I’ll call someone.
    dont-speak-turkish:
      target: Türkçe bilmiyorum.
      english: I don’t speak Turkish.
      responses:
        - target: Olsun, anlaşırız.
          meaning: Never mind, we’ll manage.
        - target: Telefona yazın.
          meaning: Type it on the phone.
    didnt-understand:
      intent: say_not_understand
      target: Anlamadım.
      english: I didn’t understand.
      responses:
        - target: Tekrar söyleyeyim.
          meaning: I’ll say it again.
        - target: Göstereyim.
          meaning: Let me show you.
    slower-please:
      intent: ask_speak_slowly
      target: Daha yavaş, lütfen.
      english: Slower, please.
      responses:
        - target: Tamam, yavaş yavaş.
          meaning: OK, nice and slowly.
        - target: Şimdi anladınız mı?
          meaning: Did you understand now?
          answers:
            - target: Evet, anladım.
              english: Yes, I understood.
            - target: Hayır, yazar mısınız?
              english: No, would you write it down?
    would-you-repeat-that:
      intent: ask_repeat
      target: Tekrar eder misiniz?
      english: Would you repeat that?
      responses:
        - target: Tabii, baştan.
          meaning: Sure, from the start.
        - target: Yazayım mı?
          meaning: Shall I write it?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Gerek yok, sağ olun.
              english: No need, thanks.
    write-down:
      intent: ask_write_down
      target: Yazar mısınız, lütfen?
      english: Please write it down.
      responses:
        - target: Kaleminiz var mı?
          meaning: Have you a pen?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yok, telefonuma yazın.
              english: No, type it on my phone.
        - target: Telefona yazayım.
          meaning: I’ll type it on the phone.
    what-mean:
      intent: ask_meaning
      target: Bu ne demek?
      english: What does this mean?
      responses:
        - target: Kapalı demek.
          meaning: It means closed.
        - target: Giriş yasak demek.
          meaning: It means no entry.
    state-limited-language:
      intent: state_limited_language
      target: Çok az Türkçe biliyorum.
      english: I only speak a little Turkish.
      responses:
        - target: Gayet iyi konuşuyorsunuz.
          meaning: You speak it very well.
        - target: Yavaş konuşayım.
          meaning: I’ll speak slowly.
    say-not-know:
      intent: say_not_know
      target: Bilmiyorum.
      english: I don’t know.
      responses:
        - target: Sorun değil.
          meaning: No problem.
        - target: Başkasına sorayım.
          meaning: I’ll ask someone else.
    ask-speak-louder:
      intent: ask_speak_louder
      target: Biraz daha yüksek sesle konuşur musunuz lütfen?
      english: Could you speak louder, please?
      responses:
        - target: Tabii. Şimdi duyuyor musunuz?
          meaning: Of course. Can you hear me now?
          answers:
            - target: Evet, şimdi duyuyorum.
              english: Yes, I can hear you now.
            - target: Hayır, yazar mısınız lütfen?
              english: No, could you write it down, please?
        - target: Daha sessiz bir yere geçelim.
          meaning: Let’s move somewhere quieter.
  Getting by:
    where-toilets:
      intent: ask_toilet
      target: Tuvalet nerede?
      english: Where are the toilets?
      responses:
        - target: İleride, sağda.
          meaning: Further on, to the right.
        - target: Camide var.
          meaning: There are some at the mosque.
    how-much:
      intent: ask_price
      target: Bu ne kadar?
      english: How much is this?
      responses:
        - target: Yüz lira.
          meaning: A hundred lira.
        - target: Ücretsiz.
          meaning: It’s free.
    id-like-this-one:
      target: Bunu istiyorum.
      english: I’d like this one.
      responses:
        - target: Kaç tane?
          meaning: How many?
          answers:
            - target: '{count} tane.'
              english: '{count}.'
              slots: {count: count}
            - target: Bir tane yeter.
              english: One is enough.
        - target: Başka bir şey?
          meaning: Anything else?
          answers:
            - target: Hayır, teşekkürler.
              english: No, thank you.
            - target: Bir de bunu.
              english: This one too.
    im-lost:
      target: Kayboldum.
      english: I’m lost.
      responses:
        - target: Nereyi arıyorsunuz?
          meaning: What place are you looking for?
          answers:
            - target: 'Adres şu: {address}.'
              english: The address is {address}.
              slots: {address: address}
            - target: Haritada göstereyim.
              english: I’ll show you on the map.
        - target: Gelin, götüreyim.
          meaning: Come, I’ll take you.
    show-map:
      target: Haritada gösterir misiniz?
      english: Would you show me on the map?
      responses:
        - target: Şu an buradayız.
          meaning: We’re here now.
        - target: Ben de buranın yabancısıyım.
          meaning: I’m a stranger here too.
    is-it-walkable:
      target: Yürüyerek gidilir mi?
      english: Is it walkable?
      responses:
        - target: Evet, beş dakika.
          meaning: Yes, five minutes.
        - target: Uzak, hep yokuş.
          meaning: It’s far, and all uphill.
    may-come:
      target: Girebilir miyim?
      english: May I come in?
      responses:
        - target: Buyurun, girin.
          meaning: Do come in.
        - target: Biraz bekleyin.
          meaning: Wait a little.
    one-moment:
      intent: ask_moment
      target: Bir dakika, lütfen.
      english: One moment, please.
      responses:
        - target: Acele etmeyin.
          meaning: Don’t rush.
        - target: Bekliyorum.
          meaning: I’ll wait.
    may-take-photo:
      target: Fotoğrafınızı çekebilir miyim?
      english: May I take your photo?
      responses:
        - target: Olur, çekin.
          meaning: Yes, go ahead.
        - target: Çekmeyin lütfen.
          meaning: Please don’t.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: Burada çeşme suyu içilir mi?
      english: Is the tap water safe to drink here?
      responses:
        - target: İçilir ama biz şişe suyu içiyoruz.
          meaning: It is, but we drink bottled water.
        - target: Hayır, içmeyin.
          meaning: No, don’t drink it.
  Asking:
    ask-item-available:
      intent: ask_item_available
      target: Sizde bundan var mı?
      english: Do you have this?
      responses:
        - target: Var, hemen getireyim.
          meaning: Yes, I’ll fetch it now.
        - target: Maalesef bizde yok.
          meaning: I’m afraid we don’t have it.
    ask-permission:
      intent: ask_permission
      target: İzin verir misiniz?
      english: May I?
      responses:
        - target: Tabii, buyurun.
          meaning: Of course, go ahead.
        - target: Maalesef olmaz.
          meaning: I’m afraid not.
    ask-booking-needed:
      intent: ask_booking_needed
      target: Rezervasyon gerekiyor mu?
      english: Do I need to book?
      responses:
        - target: Gerek yok, direkt gelin.
          meaning: No need, just come along.
        - target: Evet, önceden yer ayırtın.
          meaning: Yes, book ahead.
    ask-wait-here:
      intent: ask_wait_here
      target: Burada bekleyebilir miyim?
      english: Can I wait here?
      responses:
        - target: Tabii, buyurun oturun.
          meaning: Of course, have a seat.
        - target: Dışarıda beklemeniz gerekiyor.
          meaning: You need to wait outside.
    ask-toilet-key:
      intent: ask_toilet_key
      target: Tuvalet için anahtar ya da şifre gerekiyor mu?
      english: Do I need a key or a code for the toilet?
      responses:
        - target: Hayır, kapı açık.
          meaning: No, the door is open.
        - target: Şifre fişin üzerinde yazıyor.
          meaning: The code is on the receipt.
        - target: Anahtar burada, buyurun.
          meaning: Here’s the key.
  Favours:
    ask-show-how:
      intent: ask_show_how
      target: Nasıl yapıldığını gösterir misiniz?
      english: Could you show me how to do it?
      responses:
        - target: Tabii, bakın, böyle.
          meaning: Of course, look, like this.
        - target: Ben de bilmiyorum.
          meaning: I don’t know either.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Benim için onları arar mısınız?
      english: Could you phone them for me?
      responses:
        - target: Tabii, numara kaç?
          meaning: Of course, what’s the number?
          answers:
            - target: Göstereyim.
              english: Let me show you.
            - target: Bilmiyorum.
              english: I don’t know.
        - target: Aradım ama açan yok.
          meaning: I’ve called, but nobody’s answering.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Telefonuma yazar mısınız?
      english: Could you type it into my phone?
      responses:
        - target: Tabii, verin yazayım.
          meaning: Of course, pass it here and I’ll type it.
        - target: Kâğıda yazayım.
          meaning: I’ll write it on paper.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Bunu taşımama yardım eder misiniz?
      english: Could you help me carry this?
      responses:
        - target: Tabii, ben tutayım.
          meaning: Of course, let me take it.
        - target: Kusura bakmayın, ağır kaldıramıyorum.
          meaning: Sorry, I can’t lift heavy things.
  Explaining:
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Birini bekliyorum.
      english: I’m waiting for someone.
      responses:
        - target: Tamam, sorun değil.
          meaning: All right, no problem.
        - target: Şurada bekleyebilirsiniz.
          meaning: You can wait over there.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Hemen dönerim.
      english: I’ll be right back.
      responses:
        - target: Tamam, bekliyorum.
          meaning: All right, I’ll wait.
        - target: Geç kalmayın lütfen.
          meaning: Please don’t be long.
    state-in-hurry:
      intent: state_in_hurry
      target: Acelem var.
      english: I’m in a hurry.
      responses:
        - target: Hemen hallediyorum.
          meaning: I’ll see to it right away.
        - target: Maalesef biraz sürer.
          meaning: I’m afraid it’ll take a while.
    ask-more-time:
      intent: ask_more_time
      target: Biraz daha zamana ihtiyacım var.
      english: I need a little more time.
      responses:
        - target: Tabii, acele etmeyin.
          meaning: Of course, take your time.
        - target: Maalesef fazla vaktimiz yok.
          meaning: I’m afraid we don’t have much time.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Kusura bakmayın, bilmiyordum.
      english: Sorry, I didn’t know.
      responses:
        - target: Önemli değil.
          meaning: It doesn’t matter.
        - target: Bir dahaki sefere dikkat edin.
          meaning: Be careful next time.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Oturmam lazım.
      english: I need to sit down.
      responses:
        - target: Buyurun, buraya oturun.
          meaning: Here, sit down.
        - target: İyi misiniz?
          meaning: Are you all right?
          answers:
            - target: İyiyim, sadece yoruldum.
              english: I’m fine, just tired.
            - target: Hayır, kendimi iyi hissetmiyorum.
              english: No, I don’t feel well.
  Paying:
    ask-pay-by-card:
      intent: ask_pay_by_card
      target: Kartla ödeyebilir miyim?
      english: Can I pay by card?
      responses:
        - target: Tabii, buraya okutun.
          meaning: Of course, tap here.
        - target: Maalesef sadece nakit.
          meaning: Cash only, I’m afraid.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Nakit ödeyebilir miyim?
      english: Can I pay in cash?
      responses:
        - target: Tabii, olur.
          meaning: Yes, that’s fine.
        - target: Sadece kart geçiyor.
          meaning: We only take cards.
    ask-receipt:
      intent: ask_receipt
      target: Fiş alabilir miyim?
      english: Could I have a receipt?
      responses:
        - target: Buyurun, fişiniz.
          meaning: Here’s your receipt.
        - target: Hemen kesiyorum.
          meaning: I’ll print it now.
    ask-pay-later:
      intent: ask_pay_later
      target: Üzerimde para yok. Sonra ödeyebilir miyim?
      english: I have no money on me. Can I pay later?
      responses:
        - target: Olur, sonra getirirsiniz.
          meaning: That’s fine, bring it later.
        - target: Maalesef şimdi ödemeniz gerekiyor.
          meaning: I’m afraid you need to pay now.
    ask-disabled-discount:
      intent: ask_disabled_discount
      target: Engelli indirimi var mı?
      english: Is there a discount for disabled people?
      responses:
        - target: Var. Engelli kartınız yanınızda mı?
          meaning: Yes. Do you have your disability card with you?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
        - target: Maalesef indirim yok.
          meaning: I’m afraid there’s no discount.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Dövizle ödeyebilir miyim?
      english: Can I pay in another currency?
      responses:
        - target: Olur, ama para üstünü lira olarak veririm.
          meaning: Yes, but I’ll give you the change in lira.
        - target: Maalesef sadece Türk lirası alıyoruz.
          meaning: I’m afraid we only take Turkish lira.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Bu çalışmıyor.
      english: This isn’t working.
      responses:
        - target: Bir bakayım.
          meaning: Let me check.
        - target: Evet, arızalı.
          meaning: Yes, it’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: Affedersiniz, o benim.
      english: Excuse me, that’s mine.
      responses:
        - target: Pardon, karıştırmışım.
          meaning: Sorry, I mixed them up.
        - target: Hayır, bu benim.
          meaning: No, this one’s mine.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Özür dilerim, bunu yanlışlıkla kırdım.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: Canınız sağ olsun.
          meaning: Never mind, as long as you’re all right.
        - target: Maalesef ücretini almam gerekiyor.
          meaning: I’m afraid I have to charge you for it.
    refuse-photograph:
      intent: refuse_photograph
      target: Lütfen fotoğrafımı çekmeyin.
      english: Please don’t photograph me.
      responses:
        - target: Pardon, çekmiyorum.
          meaning: Sorry, I won’t.
        - target: Hemen siliyorum.
          meaning: I’ll delete it right away.
    ask-manager:
      intent: ask_manager
      target: Yetkili biriyle görüşebilir miyim?
      english: Could I speak to the manager?
      responses:
        - target: Hemen çağırıyorum.
          meaning: I’ll call them right away.
        - target: Şu an burada değil.
          meaning: They aren’t here at the moment.
  Access and babies:
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Tekerlekli sandalye kullanıyorum.
      english: I use a wheelchair.
      responses:
        - target: Bu taraftan buyurun, burası düz.
          meaning: Come this way; it’s level here.
        - target: Yardım ister misiniz?
          meaning: Would you like help?
          answers:
            - target: Evet, lütfen.
              english: Yes, please.
            - target: Gerek yok, sağ olun.
              english: No need, thanks.
    ask-ramp:
      intent: ask_ramp
      target: Rampa ya da basamaksız giriş var mı?
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Yan tarafta rampa var.
          meaning: There’s a ramp at the side.
        - target: Maalesef sadece merdiven var.
          meaning: There are only stairs, I’m afraid.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: Engelli tuvaleti var mı?
      english: Is there an accessible toilet?
      responses:
        - target: Var, giriş katında.
          meaning: Yes, on the ground floor.
        - target: Bizde yok, alışveriş merkezinde var.
          meaning: Not here; there’s one in the shopping centre.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: İşitme engelliyim. Lütfen yazar mısınız?
      english: I’m deaf or hard of hearing. Would you write it down, please?
      responses:
        - target: Tabii, yazıyorum.
          meaning: Of course, I’ll write it.
        - target: Telefonunuza yazayım.
          meaning: I’ll type it on your phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: İyi göremiyorum. Bunu bana okur musunuz?
      english: I can’t see well. Could you read this to me?
      responses:
        - target: Tabii, okuyayım.
          meaning: Of course, I’ll read it.
        - target: İngilizce bilen birini çağırayım.
          meaning: I’ll call someone who speaks English.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Bu benim yardımcı köpeğim, evcil hayvan değil.
      english: This is my assistance dog, not a pet.
      responses:
        - target: Tabii, birlikte girebilirsiniz.
          meaning: Of course, you can come in together.
        - target: Belgesi var mı?
          meaning: Does it have papers?
          answers:
            - target: Evet, buyurun.
              english: Yes, here you are.
            - target: Yanımda değil.
              english: I don’t have it with me.
    ask-baby-changing:
      intent: ask_baby_changing
      target: Bebeğimin altını nerede değiştirebilirim?
      english: Where can I change my baby?
      responses:
        - target: Bebek bakım odası ileride.
          meaning: The baby care room is further on.
        - target: Özel bir yer yok, tuvaleti kullanabilirsiniz.
          meaning: There’s no special place; you can use the toilet.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: Bebeğimi emzirebileceğim bir yer var mı?
      english: Is there somewhere I can breastfeed?
      responses:
        - target: Emzirme odamız var.
          meaning: We have a nursing room.
        - target: Şu köşe sakin, oraya geçin.
          meaning: That corner is quiet; go over there.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Merdiven inip çıkamıyorum.
      english: I can’t manage stairs.
      responses:
        - target: Asansör bu tarafta.
          meaning: The lift is this way.
        - target: Maalesef sadece merdiven var.
          meaning: I’m afraid there are only stairs.
    decline-assistance:
      intent: decline_assistance
      target: Ben hallederim, teşekkürler.
      english: I can manage, thank you.
      responses:
        - target: Peki, nasıl isterseniz.
          meaning: All right, as you wish.
        - target: Bir şey lazım olursa söyleyin.
          meaning: Say if you need anything.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Lütfen doğrudan benimle konuşun.
      english: Please speak to me directly.
      responses:
        - target: Haklısınız, özür dilerim.
          meaning: You’re right, I’m sorry.
        - target: Tabii, sizi dinliyorum.
          meaning: Of course, I’m listening.
  Good wishes:
    enjoy-your-meal:
      target: Afiyet olsun!
      english: Enjoy your meal!
      responses:
        - target: Sağ olun, size de.
          meaning: Thanks, you too.
        - target: Buyurun, beraber olsun.
          meaning: Come and share it with us.
    get-well-soon:
      target: Geçmiş olsun.
      english: Get well soon. (also said after any mishap)
      responses:
        - target: Sağ olun.
          meaning: Thanks.
        - target: Teşekkür ederim, daha iyiyim.
          meaning: Thank you, I’m better.
    bless-you:
      target: Çok yaşayın!
      english: Bless you! (after a sneeze)
      responses:
        - target: Siz de görün.
          meaning: And may you live to see it. (the set reply)
        - target: Hep beraber.
          meaning: May we all. (another set reply)
    good-journey:
      target: İyi yolculuklar!
      english: Have a good journey!
      responses:
        - target: Sağ olun, size de.
          meaning: Thanks, you too.
        - target: Teşekkürler, hoşça kalın.
          meaning: Thanks, goodbye.
