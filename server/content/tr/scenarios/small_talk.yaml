note: >-
  Questions about your home town, family and work are friendly, and tea is often offered with them. Decline with “Sağ olun” and a hand on
  your chest. Add “Bey” after a man’s first name and “Hanım” after a woman’s. Food and football are welcome topics; leave politics alone, as
  insulting Atatürk, the president or the flag is an offence.
sections:
  Meeting:
    ask-how-are-you:
      intent: ask_how_are_you
      target: Nasılsınız, iyi misiniz?
      english: How are you?
      responses:
        - target: İyiyim, sağ olun. Siz nasılsınız?
          meaning: I’m well, thanks. How are you?
          answers:
            - target: Ben de iyiyim.
              english: I’m well too.
            - target: Biraz yorgunum.
              english: I’m a little tired.
        - target: Çok şükür, iyiyiz.
          meaning: We’re well, thank God.
    say-fine-thanks:
      intent: say_fine_thanks
      target: İyiyim, teşekkürler. Ya siz?
      english: Fine, thanks. And you?
      responses:
        - target: Ben de iyiyim.
          meaning: I’m fine too.
        - target: İdare ediyoruz.
          meaning: We’re getting by.
    introduce-self:
      intent: introduce_self
      target: Benim adım {name}.
      english: My name is {name}.
      slots: {name: first_name}
      responses:
        - target: Memnun oldum, ben Elif.
          meaning: Pleased to meet you; I’m Elif.
        - target: Nasıl yazılıyor?
          meaning: How is it spelt?
          answers:
            - target: Yazayım.
              english: I’ll write it down.
            - target: Telefonda göstereyim.
              english: I’ll show you on my phone.
    say-pleased-to-meet:
      intent: say_pleased_to_meet
      target: Tanıştığımıza memnun oldum.
      english: Nice to meet you.
      responses:
        - target: Ben de memnun oldum.
          meaning: Nice to meet you too.
        - target: Ülkemize hoş geldiniz.
          meaning: Welcome to our country.
    state-origin:
      intent: state_origin
      target: '{country} geliyorum.'
      english: I’m {country}.
      slots: {country: from_country}
      responses:
        - target: Ne güzel, hoş geldiniz.
          meaning: How nice; welcome.
        - target: Türkiye’ye ilk gelişiniz mi?
          meaning: Is it your first visit to Turkey?
          answers:
            - target: Evet, ilk kez geliyorum.
              english: Yes, it’s my first time.
            - target: Hayır, daha önce de geldim.
              english: No, I’ve been before.
    ask-origin:
      intent: ask_origin
      target: Siz nerelisiniz?
      english: Where are you from?
      responses:
        - target: Doğma büyüme buralıyım.
          meaning: I was born and bred here.
        - target: Aslen Sivaslıyım.
          meaning: I’m originally from Sivas.
    ask-join:
      intent: ask_join
      target: Size katılabilir miyim?
      english: May I join you?
      responses:
        - target: Tabii, buyurun.
          meaning: Of course, please do.
        - target: Kusura bakmayın, birini bekliyoruz.
          meaning: Sorry, we’re waiting for someone.
    state-meeting-appointment:
      intent: state_meeting_appointment
      target: Bu kişiyle randevum var.
      english: I have an appointment with this person.
      responses:
        - target: Buyurun oturun, haber vereyim.
          meaning: Have a seat; I’ll let them know.
        - target: Şu an burada değil.
          meaning: They aren’t here at the moment.
  About you:
    are-you-married:
      speakerRole: staff
      target: Evli misiniz?
      english: Are you married?
      responses:
        - target: Evet, evliyim.
          meaning: Yes, I am.
        - target: Hayır, bekârım.
          meaning: No, I’m single.
        - target: O konuya girmeyelim.
          meaning: Let’s not go into that.
    what-is-your-job:
      speakerRole: staff
      target: Mesleğiniz ne?
      english: What’s your job?
      responses:
        - target: Öğrenciyim.
          meaning: I’m a student.
        - target: Emekliyim.
          meaning: I’m retired.
        - target: Bir şirkette çalışıyorum.
          meaning: I work for a company.
    state-age:
      intent: state_age
      target: '{age} yaşındayım.'
      english: I’m {age} years old.
      slots: {age: age}
      responses:
        - target: Öyle mi? Hiç tahmin etmezdim.
          meaning: Really? I’d never have guessed.
        - target: Aynı yaştayız.
          meaning: We’re the same age.
    introduce-partner:
      intent: introduce_partner
      target: Tanıştırayım, hayat arkadaşım.
      english: This is my partner.
      responses:
        - target: Çok memnun oldum.
          meaning: Very pleased to meet you.
        - target: İkiniz de hoş geldiniz.
          meaning: Welcome to you both.
    state-with-family:
      intent: state_with_family
      target: Ailemle geldim.
      english: I’m here with my family.
      responses:
        - target: Çocuğunuz var mı?
          meaning: Do you have children?
          answers:
            - target: Evet, {count} tane.
              english: Yes, {count}.
              slots: {count: count}
            - target: Hayır.
              english: No.
        - target: Ne güzel, iyi tatiller.
          meaning: How nice; have a good holiday.
    ask-occupation:
      intent: ask_occupation
      target: Ne iş yapıyorsunuz?
      english: What do you do for a living?
      responses:
        - target: Öğretmenim.
          meaning: I’m a teacher.
        - target: Esnafım, dükkânım var.
          meaning: I’m a trader; I have a shop.
    which-team:
      target: Hangi takımı tutuyorsunuz?
      english: Which team do you support?
      responses:
        - target: Tabii ki şehrimizin takımını.
          meaning: Our town’s team, of course.
        - target: Futbolla aram yok.
          meaning: I’m not into football.
  The trip:
    do-you-like-turkey:
      speakerRole: staff
      target: Türkiye’yi nasıl buldunuz?
      english: What do you think of Turkey?
      responses:
        - target: Çok güzel, insanlar çok misafirperver.
          meaning: It’s lovely, and people are very hospitable.
        - target: Daha yeni geldim.
          meaning: I’ve only just arrived.
    state-first-visit:
      intent: state_first_visit
      target: Buraya ilk kez geliyorum.
      english: It’s my first time here.
      responses:
        - target: İnşallah son olmaz.
          meaning: I hope it won’t be the last.
        - target: Ne kadar kalacaksınız?
          meaning: How long are you staying?
          answers:
            - target: '{duration}.'
              english: '{duration}.'
              slots: {duration: duration}
            - target: Henüz belli değil.
              english: It’s not decided yet.
    praise-place:
      intent: praise_place
      target: Burayı çok sevdim.
      english: I love it here.
      responses:
        - target: Buna çok sevindim.
          meaning: I’m so glad.
        - target: Bir de baharda görün.
          meaning: You should see it in spring too.
    remark-weather:
      intent: remark_weather
      target: Hava ne kadar güzel!
      english: What lovely weather!
      responses:
        - target: Evet, tam gezme havası.
          meaning: Yes, just right for sightseeing.
        - target: Akşam serin olur ama.
          meaning: It gets cool in the evening, though.
  Plans and goodbyes:
    have-some-tea:
      speakerRole: staff
      target: Bir çay içmez misiniz?
      english: Won’t you have a tea?
      responses:
        - target: İçerim, teşekkür ederim.
          meaning: I will, thank you.
        - target: Sağ olun, başka zaman.
          meaning: Thanks, another time.
    accept-invitation:
      intent: accept_invitation
      target: Seve seve!
      english: I’d love to!
      responses:
        - target: Harika, bekliyoruz.
          meaning: Wonderful, we’ll expect you.
        - target: Buyurun o zaman.
          meaning: Come along, then.
    decline-interest:
      intent: decline_interest
      target: İlgilenmiyorum, teşekkürler.
      english: I’m not interested, thank you.
      responses:
        - target: Peki, iyi günler.
          meaning: All right, have a good day.
        - target: Rahatsız ettim, kusura bakmayın.
          meaning: Sorry to have bothered you.
    suggest-meeting:
      intent: suggest_meeting
      target: '{day} {time} buluşalım mı?'
      english: Shall we meet {day} {time}?
      slots: {day: day, time: at_time=19:00}
      responses:
        - target: Olur, nerede?
          meaning: Yes. Where?
          answers:
            - target: Burada.
              english: Here.
            - target: '{place} yakınında.'
              english: Near {place}.
              slots: {place: landmark}
        - target: O saatte işim var.
          meaning: I’m busy then.
    ask-keep-in-touch:
      intent: ask_keep_in_touch
      target: İletişimde kalalım mı?
      english: Shall we keep in touch?
      responses:
        - target: Tabii, numaramı vereyim.
          meaning: Of course, I’ll give you my number.
        - target: Kısmetse yine karşılaşırız.
          meaning: If it’s meant to be, we’ll meet again.
    say-happy-birthday:
      intent: say_happy_birthday
      target: Doğum gününüz kutlu olsun!
      english: Happy birthday!
      responses:
        - target: Çok teşekkür ederim.
          meaning: Thank you very much.
        - target: Sağ olun, pastadan alın.
          meaning: Thanks; have some cake.
    happy-holiday:
      target: İyi bayramlar!
      english: Happy holiday! (at a religious or national festival)
      responses:
        - target: Size de iyi bayramlar.
          meaning: Happy holiday to you too.
        - target: Buyurun, şeker alın.
          meaning: Here, have a sweet.
    wish-good-day:
      intent: wish_good_day
      target: İyi günler!
      english: Have a nice day!
      responses:
        - target: Size de.
          meaning: You too.
        - target: Güle güle, iyi gezmeler.
          meaning: Goodbye; enjoy your sightseeing.
    offer-to-pay:
      intent: offer_to_pay
      target: Ben ısmarlıyorum.
      english: It’s on me.
      responses:
        - target: Olmaz, siz misafirsiniz!
          meaning: No way, you’re the guest!
        - target: Sağ olun, bir dahaki benden.
          meaning: Thanks, the next one’s on me.
    ask-reschedule:
      intent: ask_reschedule
      target: Başka bir zaman buluşabilir miyiz?
      english: Could we meet at another time?
      responses:
        - target: Olur, ne zaman uygunsunuz?
          meaning: Fine, when are you free?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: day}
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
        - target: Maalesef başka vaktim yok.
          meaning: I’m afraid I have no other time free.
