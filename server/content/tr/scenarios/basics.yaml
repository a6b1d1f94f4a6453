note: >-
  A greeting before any request goes a long way, and “Kolay gelsin” suits anyone who is working. A quick
  upward nod with raised eyebrows, often with a tut, means no. “Var” means there is and “yok” means there
  isn’t.
sections:
  Greetings:
    hello:
      target: Merhaba.
      english: Hello.
      responses:
        - target: Merhaba, hoş geldiniz.
          meaning: Hello, welcome.
        - target: Buyurun.
          meaning: How can I help?
    good-morning:
      target: Günaydın.
      english: Good morning.
      responses:
        - target: Günaydın, nasılsınız?
          meaning: Good morning, how are you?
        - target: Size de günaydın.
          meaning: Good morning to you too.
    good-evening:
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
    how-are-you:
      target: Nasılsınız?
      english: How are you?
      responses:
        - target: İyiyim, siz?
          meaning: I’m well, and you?
        - target: Çok şükür.
          meaning: Fine, thank God.
    whats-name:
      target: Adınız ne?
      english: What’s your name?
      responses:
        - target: Ayşe, sizin?
          meaning: Ayşe, and yours?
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
    goodbye-when-leaving:
      target: Hoşça kalın.
      english: Goodbye (when you are leaving).
      responses:
        - target: Güle güle.
          meaning: Goodbye.
        - target: İyi yolculuklar.
          meaning: Have a good journey.
  Courtesy:
    thank-you:
      target: Teşekkür ederim.
      english: Thank you.
      responses:
        - target: Rica ederim.
          meaning: You’re welcome.
        - target: Bir şey değil.
          meaning: It’s nothing.
    yes-please:
      target: Evet, lütfen.
      english: Yes, please.
      responses:
        - target: Buyurun.
          meaning: Here you are.
        - target: Hemen.
          meaning: Right away.
    no-thank:
      target: Hayır, teşekkürler.
      english: No, thank you.
      responses:
        - target: Emin misiniz?
          meaning: Are you sure?
        - target: Peki.
          meaning: All right.
    excuse-me:
      target: Affedersiniz.
      english: Excuse me.
      responses:
        - target: Efendim?
          meaning: Yes?
        - target: Buyurun, geçin.
          meaning: Go ahead, come through.
    im-sorry:
      target: Özür dilerim.
      english: I’m sorry.
      responses:
        - target: Önemli değil.
          meaning: It doesn’t matter.
        - target: Sorun yok.
          meaning: No problem.
    would-you-help-me:
      target: Yardım eder misiniz?
      english: Would you help me?
      responses:
        - target: Tabii, ne lazım?
          meaning: Sure, what do you need?
        - target: Şu görevliye sorun.
          meaning: Ask that attendant.
  Understanding:
    speak-english:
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
      target: Anlamadım.
      english: I didn’t understand.
      responses:
        - target: Tekrar söyleyeyim.
          meaning: I’ll say it again.
        - target: Göstereyim.
          meaning: Let me show you.
    slower-please:
      target: Daha yavaş, lütfen.
      english: Slower, please.
      responses:
        - target: Tamam, yavaş yavaş.
          meaning: OK, nice and slowly.
        - target: Şimdi anladınız mı?
          meaning: Did you understand now?
    would-you-repeat-that:
      target: Tekrar eder misiniz?
      english: Would you repeat that?
      responses:
        - target: Tabii, baştan.
          meaning: Sure, from the start.
        - target: Yazayım mı?
          meaning: Shall I write it?
    write-down:
      target: Yazar mısınız, lütfen?
      english: Please write it down.
      responses:
        - target: Kaleminiz var mı?
          meaning: Have you a pen?
        - target: Telefona yazayım.
          meaning: I’ll type it on the phone.
    what-mean:
      target: Bu ne demek?
      english: What does this mean?
      responses:
        - target: Kapalı demek.
          meaning: It means closed.
        - target: Giriş yasak demek.
          meaning: It means no entry.
  Getting by:
    where-toilets:
      target: Tuvalet nerede?
      english: Where are the toilets?
      responses:
        - target: İleride, sağda.
          meaning: Further on, to the right.
        - target: Camide var.
          meaning: There are some at the mosque.
    how-much:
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
        - target: Başka bir şey?
          meaning: Anything else?
    im-lost:
      target: Kayboldum.
      english: I’m lost.
      responses:
        - target: Nereyi arıyorsunuz?
          meaning: What place are you looking for?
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
