note: >-
  Say “Dobrý den” whenever you enter a shop, lift or train compartment, and “Na shledanou” as you leave; keep “Ahoj” for friends. “Prosím”
  covers please, here you are and you’re welcome. Beware that “no” is short for “ano” and means yes.
sections:
  Greetings:
    hello:
      intent: say_hello
      target: Dobrý den.
      english: Hello.
      responses:
        - target: Dobrý den, co si přejete?
          meaning: Hello, what would you like?
          answers:
            - target: Jen se dívám, děkuji.
              english: I’m just looking, thanks.
            - target: Potřebuji poradit.
              english: I need some advice.
        - target: Dobrý den, moment prosím.
          meaning: Hello, one moment please.
    good-morning:
      intent: say_good_morning
      target: Dobré ráno.
      english: Good morning.
      responses:
        - target: Dobré ráno, jak se spalo?
          meaning: Good morning, how did you sleep?
          answers:
            - target: Výborně, děkuji.
              english: Very well, thank you.
            - target: Nic moc.
              english: Not very well.
        - target: Dobré ráno, pojďte dál.
          meaning: Good morning, come in.
    good-evening:
      intent: say_good_evening
      target: Dobrý večer.
      english: Good evening.
      responses:
        - target: Dobrý večer, vítejte.
          meaning: Good evening, welcome.
        - target: Dobrý večer, už zavíráme.
          meaning: Good evening, we’re just closing.
    goodbye:
      intent: say_goodbye
      target: Na shledanou.
      english: Goodbye.
      responses:
        - target: Na shledanou, hezký den.
          meaning: Goodbye, have a nice day.
        - target: Mějte se.
          meaning: Take care.
    good-night:
      intent: say_good_night
      target: Dobrou noc.
      english: Good night.
      responses:
        - target: Dobrou.
          meaning: Night.
        - target: Vám taky.
          meaning: To you too.
    how:
      target: Jak se máte?
      english: How are you?
      responses:
        - target: Dobře, a vy?
          meaning: Fine, and you?
          answers:
            - target: Taky dobře, děkuji.
              english: Fine too, thank you.
            - target: Ujde to.
              english: Not too bad.
        - target: Ujde to.
          meaning: Not too bad.
    pleased-meet:
      target: Těší mě.
      english: Pleased to meet you.
      responses:
        - target: Mě taky.
          meaning: Pleased to meet you too.
        - target: Jak se jmenujete?
          meaning: What’s your name?
          answers:
            - target: Jmenuji se {name}.
              english: My name is {name}.
              slots: {name: first_name}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
    where-from:
      speakerRole: staff
      target: Odkud jste?
      english: Where are you from?
      responses:
        - target: '{country}.'
          meaning: '{country}.'
          slots: {country: from_country}
        - target: Z Irska.
          meaning: From Ireland.
    informal-hello:
      target: Ahoj!
      english: Hi, said to a friend.
      responses:
        - target: Ahoj, jak se máš?
          meaning: Hi, how are you?
          answers:
            - target: Dobře, a ty?
              english: Fine, and you?
            - target: Ujde to.
              english: Not bad.
        - target: Čau!
          meaning: Hi!
    informal-goodbye:
      target: Čau, měj se!
      english: Bye, take care, said to a friend.
      responses:
        - target: Ty taky, ahoj!
          meaning: You too, bye!
        - target: Tak zatím!
          meaning: See you!
  Courtesy:
    thank-very-much:
      intent: say_thank_you
      target: Děkuji mnohokrát.
      english: Thank you very much.
      responses:
        - target: Není zač.
          meaning: You’re welcome.
        - target: Prosím.
          meaning: Not at all.
    yes:
      intent: say_yes
      target: Ano, prosím.
      english: Yes, please.
      responses:
        - target: Tady to je.
          meaning: Here it is.
        - target: Hned to bude.
          meaning: Coming right up.
    no-thank:
      intent: say_no
      target: Ne, děkuji.
      english: No, thank you.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Určitě ne?
          meaning: Are you sure?
          answers:
            - target: Určitě ne, děkuji.
              english: Quite sure, thank you.
            - target: Tak tedy ano.
              english: All right then, yes.
    excuse-may-ask-something:
      intent: say_excuse_me
      target: Promiňte, můžu se na něco zeptat?
      english: Excuse me, may I ask something?
      responses:
        - target: Jistě, ptejte se.
          meaning: Of course, ask away.
        - target: Promiňte, spěchám.
          meaning: Sorry, I’m in a hurry.
    sorry:
      intent: say_sorry
      target: Omlouvám se.
      english: I’m sorry.
      responses:
        - target: Nic se nestalo.
          meaning: No harm done.
        - target: To je v pořádku.
          meaning: That’s all right.
    excuse-may-get-past:
      intent: ask_get_past
      target: S dovolením.
      english: Excuse me, may I get past?
      responses:
        - target: Prosím, pojďte.
          meaning: Please, go ahead.
        - target: Pardon, už uhýbám.
          meaning: Sorry, I’m moving.
    enjoy-meal:
      target: Dobrou chuť.
      english: Enjoy your meal.
      responses:
        - target: Děkuji, vám také.
          meaning: Thank you, you too.
        - target: Nápodobně.
          meaning: Likewise.
    say-please:
      intent: say_please
      target: Prosím.
      english: Please.
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: To bohužel nejde.
          meaning: I’m afraid that’s not possible.
    say-welcome:
      intent: say_welcome
      target: Není zač.
      english: You’re welcome.
      responses:
        - target: Hezký den.
          meaning: Have a nice day.
        - target: To je od vás milé.
          meaning: That’s kind of you.
    say-ok:
      intent: say_ok
      target: To je v pořádku.
      english: That’s fine.
      responses:
        - target: Tak dobře.
          meaning: All right, then.
        - target: Děkuji za pochopení.
          meaning: Thank you for understanding.
    ask-moment:
      intent: ask_moment
      target: Moment, prosím.
      english: One moment, please.
      responses:
        - target: Nespěchejte.
          meaning: Take your time.
        - target: Zatím vezmu dalšího.
          meaning: I’ll serve the next person meanwhile.
    informal-thanks:
      target: Díky!
      english: Thanks!
      responses:
        - target: Není zač.
          meaning: You’re welcome.
        - target: Za málo.
          meaning: No problem.
  Understanding:
    speak-english:
      intent: ask_speak_english
      target: Mluvíte anglicky?
      english: Do you speak English?
      responses:
        - target: Trochu.
          meaning: A little.
        - target: Ne, zavolám kolegu.
          meaning: No, I’ll call a colleague.
    don-speak-czech:
      target: Nemluvím česky.
      english: I don’t speak Czech.
      responses:
        - target: Nevadí.
          meaning: Never mind.
        - target: A německy?
          meaning: What about German?
          answers:
            - target: Německy trochu.
              english: A little German.
            - target: Ne, jen anglicky.
              english: No, only English.
    don-understand:
      intent: say_not_understand
      target: Nerozumím.
      english: I don’t understand.
      responses:
        - target: Řeknu to jinak.
          meaning: I’ll put it another way.
        - target: Ukážu vám to.
          meaning: I’ll show you.
    slower:
      intent: ask_speak_slowly
      target: Pomaleji, prosím.
      english: Slower, please.
      responses:
        - target: Jistě, ještě jednou.
          meaning: Of course, once again.
        - target: Pardon, mluvím moc rychle.
          meaning: Sorry, I talk too fast.
    repeat:
      intent: ask_repeat
      target: Můžete to zopakovat?
      english: Could you repeat that?
      responses:
        - target: Ano, pomalu.
          meaning: Yes, slowly.
        - target: Radši to napíšu.
          meaning: I’d better write it.
    write-down:
      intent: ask_write_down
      target: Napište mi to, prosím.
      english: Please write it down.
      responses:
        - target: Máte tužku?
          meaning: Have you got a pencil?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: Ne, napište to do mobilu.
              english: No, type it on the phone.
        - target: Napíšu to do mobilu.
          meaning: I’ll type it on the phone.
    what-mean:
      intent: ask_meaning
      target: Co to znamená?
      english: What does this mean?
      responses:
        - target: Že je zavřeno.
          meaning: That it’s closed.
        - target: Anglicky to neumím říct.
          meaning: I can’t say it in English.
    how-pronounced:
      target: Jak se to vyslovuje?
      english: How is this pronounced?
      responses:
        - target: Opakujte po mně.
          meaning: Repeat after me.
        - target: To je těžké i pro nás.
          meaning: That’s hard even for us.
    hard-hearing:
      target: Špatně slyším.
      english: I’m hard of hearing.
      responses:
        - target: Budu mluvit nahlas.
          meaning: I’ll speak up.
        - target: Mám to napsat?
          meaning: Shall I write it down?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Stačí mluvit pomalu.
              english: Just speak slowly.
    state-limited-language:
      intent: state_limited_language
      target: Mluvím česky jen trochu.
      english: I only speak a little Czech.
      responses:
        - target: Jde vám to dobře.
          meaning: You’re doing well.
        - target: Budu mluvit pomalu.
          meaning: I’ll speak slowly.
    say-not-know:
      intent: say_not_know
      target: Nevím.
      english: I don’t know.
      responses:
        - target: Nevadí, zjistíme to.
          meaning: Never mind, we’ll find out.
        - target: Bez toho to bohužel nepůjde.
          meaning: I’m afraid we can’t manage without that.
    ask-speak-louder:
      intent: ask_speak_louder
      target: Můžete prosím mluvit hlasitěji?
      english: Could you speak louder, please?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Raději to napíšu na papír.
          meaning: I’d rather write it on paper.
  Getting by:
    where-toilets:
      intent: ask_toilet
      target: Kde jsou toalety?
      english: Where are the toilets?
      responses:
        - target: Po schodech dolů.
          meaning: Down the stairs.
        - target: Vzadu, tady je klíč.
          meaning: At the back. Here’s the key.
    how-much:
      intent: ask_price
      target: Kolik to stojí?
      english: How much is it?
      responses:
        - target: Sto dvacet korun.
          meaning: A hundred and twenty crowns.
        - target: To je zdarma.
          meaning: It’s free.
    pay-by-card:
      intent: ask_pay_by_card
      target: Můžu platit kartou?
      english: Can I pay by card?
      responses:
        - target: Ano, přiložte ji.
          meaning: Yes, tap it.
        - target: Bereme jen hotovost.
          meaning: We only take cash.
    help:
      speakerRole: staff
      target: Můžu vám pomoct?
      english: Can I help you?
      responses:
        - target: Jen se dívám, děkuji.
          meaning: I’m just looking, thanks.
        - target: Ano, hledám tohle.
          meaning: Yes, I’m looking for this.
    show-map:
      target: Ukážete mi to na mapě?
      english: Could you show me on the map?
      responses:
        - target: Jsme tady.
          meaning: We’re here.
        - target: Já nejsem odsud.
          meaning: I’m not from here.
    far:
      target: Je to daleko?
      english: Is it far?
      responses:
        - target: Pět minut pěšky.
          meaning: Five minutes on foot.
        - target: Dost, jeďte autobusem.
          meaning: Quite. Take the bus.
    take-photo:
      target: Vyfotíte nás, prosím?
      english: Would you take our photo, please?
      responses:
        - target: Jasně, úsměv!
          meaning: Sure, smile!
        - target: Na výšku, nebo na šířku?
          meaning: Portrait or landscape?
          answers:
            - target: Na výšku.
              english: Portrait.
            - target: Na šířku.
              english: Landscape.
    how-many-crowns-get:
      answerInput: price
      target: Kolik korun dostanu celkem?
      english: How many crowns will I get in total?
      responses:
        - target: Napíšu vám přesnou částku.
          meaning: I’ll write down the exact amount.
        - target: Kolik chcete vyměnit?
          meaning: How much do you want to change?
          answers:
            - target: Tady tu částku.
              english: This amount here.
            - target: Napíšu vám to.
              english: I’ll write it down for you.
    ask-help:
      intent: ask_help
      target: Můžete mi prosím pomoct?
      english: Could you help me, please?
      responses:
        - target: Jistě, co potřebujete?
          meaning: Certainly, what do you need?
          answers:
            - target: Ukážu vám to.
              english: I’ll show you.
            - target: Hledám tuhle adresu.
              english: I’m looking for this address.
        - target: Promiňte, teď nemůžu.
          meaning: Sorry, I can’t just now.
    ask-pay-cash:
      intent: ask_pay_cash
      target: Můžu platit hotově?
      english: Can I pay in cash?
      responses:
        - target: Ano, ale jen v korunách.
          meaning: Yes, but only in crowns.
        - target: Bereme jen karty.
          meaning: We only take cards.
    ask-receipt:
      intent: ask_receipt
      target: Účtenku, prosím.
      english: A receipt, please.
      responses:
        - target: Tady ji máte.
          meaning: Here you are.
        - target: Hned ji vytisknu.
          meaning: I’ll print it now.
    ask-water-drinkable:
      intent: ask_water_drinkable
      target: Dá se tu pít voda z kohoutku?
      english: Is the tap water safe to drink here?
      responses:
        - target: Ano, je pitná.
          meaning: Yes, it’s drinking water.
        - target: Tahle ne, ta je užitková.
          meaning: Not this. It isn’t drinking water.
  Access and children:
    state-wheelchair-user:
      intent: state_wheelchair_user
      target: Jsem na invalidním vozíku.
      english: I use a wheelchair.
      responses:
        - target: Potřebujete s něčím pomoct?
          meaning: Do you need help with anything?
          answers:
            - target: Ano, se dveřmi.
              english: Yes, with the door.
            - target: Ne, zvládnu to, děkuji.
              english: No, I can manage, thank you.
        - target: Otevřu vám boční vchod.
          meaning: I’ll open the side entrance for you.
    ask-ramp:
      intent: ask_ramp
      target: Je tu rampa nebo bezbariérový vchod?
      english: Is there a ramp or a step-free entrance?
      responses:
        - target: Ano, ze dvora.
          meaning: Yes, from the courtyard.
        - target: Bohužel jsou tu jen schody.
          meaning: I’m afraid there are only steps.
    ask-accessible-toilet:
      intent: ask_accessible_toilet
      target: Je tu bezbariérová toaleta?
      english: Is there an accessible toilet?
      responses:
        - target: Ano, v přízemí. Dám vám klíč.
          meaning: Yes, on the ground floor. I’ll give you the key.
        - target: Tady ne, nejbližší je v obchodním centru.
          meaning: Not here. The nearest is in the shopping centre.
    state-hard-of-hearing:
      intent: state_hard_of_hearing
      target: Mám vadu sluchu. Napište mi to, prosím.
      english: I have a hearing impairment. Please write it down.
      responses:
        - target: Jistě, vezmu si papír.
          meaning: Certainly, I’ll get some paper.
        - target: Napíšu to do mobilu.
          meaning: I’ll type it on the phone.
    state-visual-impairment:
      intent: state_visual_impairment
      target: Špatně vidím. Přečtete mi to, prosím?
      english: I can’t see well. Could you read this to me?
      responses:
        - target: Jistě, ukažte.
          meaning: Certainly, let me see.
        - target: Moment, zavolám někoho, kdo umí anglicky.
          meaning: One moment, I’ll call someone who speaks English.
    state-assistance-dog:
      intent: state_assistance_dog
      target: Tohle je můj asistenční pes.
      english: This is my assistance dog.
      responses:
        - target: V pořádku, může s vámi.
          meaning: That’s fine, it can come with you.
        - target: Máte k němu průkaz?
          meaning: Do you have its ID card?
          answers:
            - target: Ano, tady.
              english: Yes, here.
            - target: U sebe ho nemám.
              english: I don’t have it with me.
    ask-baby-changing:
      intent: ask_baby_changing
      target: Kde můžu přebalit dítě?
      english: Where can I change my baby?
      responses:
        - target: Přebalovací pult je na toaletě.
          meaning: There’s a changing table in the toilets.
        - target: Pult nemáme, ale můžete tady vzadu.
          meaning: We have no changing table, but you can do it back here.
    ask-breastfeeding-place:
      intent: ask_breastfeeding_place
      target: Můžu tu někde nakojit dítě?
      english: Is there somewhere I can breastfeed my baby?
      responses:
        - target: Kdekoli, klidně tady.
          meaning: Anywhere. Here is fine.
        - target: Vzadu je klidný koutek.
          meaning: There’s a quiet corner at the back.
    decline-assistance:
      intent: decline_assistance
      target: Děkuji, zvládnu to.
      english: I can manage, thank you.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Kdyby něco, řekněte.
          meaning: Just say if you need anything.
    state-stairs-limitation:
      intent: state_stairs_limitation
      target: Nemůžu chodit po schodech.
      english: I can’t manage stairs.
      responses:
        - target: Výtah je tamhle.
          meaning: The lift is over there.
        - target: Výtah tu bohužel není.
          meaning: I’m afraid there’s no lift here.
    ask-speak-to-me:
      intent: ask_speak_to_me
      target: Mluvte prosím přímo se mnou.
      english: Please speak to me directly.
      responses:
        - target: Promiňte, omlouvám se.
          meaning: Oh, I’m sorry.
        - target: Samozřejmě.
          meaning: Of course.
    ask-disabled-discount:
      intent: ask_disabled_discount
      isWidgetEligible: false
      target: Máte slevu pro osoby s postižením?
      english: Is there a discount for disabled people?
      responses:
        - target: Ano, ukažte mi prosím průkaz.
          meaning: Yes, please show me your card.
        - target: Jen s českým průkazem.
          meaning: Only with a Czech disability card.
  Asking:
    ask-item-available:
      intent: ask_item_available
      target: Máte tohle?
      english: Do you have this?
      responses:
        - target: Ano, máme.
          meaning: Yes, we do.
        - target: Bohužel nemáme.
          meaning: I’m afraid not.
    ask-permission:
      intent: ask_permission
      target: Můžu?
      english: May I?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Raději ne.
          meaning: I’d rather you didn’t.
    ask-booking-needed:
      intent: ask_booking_needed
      target: Potřebuji rezervaci?
      english: Do I need to book?
      responses:
        - target: Ano, bez rezervace to nejde.
          meaning: Yes, you have to book.
        - target: Ne, stačí přijít.
          meaning: No, just turn up.
    ask-toilet-key:
      intent: ask_toilet_key
      target: Potřebuji na toaletu klíč nebo kód?
      english: Do I need a key or a code for the toilet?
      responses:
        - target: Kód je na účtence.
          meaning: The code is on the receipt.
        - target: Ne, je otevřeno.
          meaning: No, it’s open.
    ask-pay-later:
      intent: ask_pay_later
      isWidgetEligible: false
      target: Nemám u sebe peníze. Můžu zaplatit později?
      english: I have no money on me. Can I pay later?
      responses:
        - target: Dobře, nechte mi na sebe kontakt.
          meaning: All right, leave me your contact details.
        - target: To bohužel nejde.
          meaning: I’m afraid that isn’t possible.
    ask-pay-other-currency:
      intent: ask_pay_other_currency
      target: Můžu zaplatit v jiné měně?
      english: Can I pay in another currency?
      responses:
        - target: Bereme eura, ale vracíme v korunách.
          meaning: We take euros, but give change in crowns.
        - target: Ne, jen v korunách.
          meaning: No, only in crowns.
  Favours:
    ask-show-how:
      intent: ask_show_how
      target: Ukážete mi, jak se to dělá?
      english: Could you show me how to do it?
      responses:
        - target: Jistě, takhle.
          meaning: Certainly, like this.
        - target: To bohužel nevím.
          meaning: I’m afraid I don’t know.
    ask-call-for-me:
      intent: ask_call_for_me
      target: Můžete tam za mě zavolat?
      english: Could you phone them for me?
      responses:
        - target: Ano, ukažte mi číslo.
          meaning: Yes, show me the number.
        - target: Teď bohužel nemůžu.
          meaning: I’m afraid I can’t right now.
    ask-type-in-phone:
      intent: ask_type_in_phone
      target: Můžete mi to napsat do mobilu?
      english: Could you type it into my phone?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Raději to napíšu na papír.
          meaning: I’d rather write it on paper.
    ask-watch-belongings:
      intent: ask_watch_belongings
      target: Pohlídáte mi na chvíli věci?
      english: Could you watch my things for a moment?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Bohužel už odcházím.
          meaning: I’m afraid I’m just leaving.
    ask-help-carrying:
      intent: ask_help_carrying
      target: Pomůžete mi to odnést?
      english: Could you help me carry this?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Někoho vám zavolám.
          meaning: I’ll call someone for you.
  Waiting:
    ask-wait-here:
      intent: ask_wait_here
      target: Můžu počkat tady?
      english: Can I wait here?
      responses:
        - target: Ano, posaďte se.
          meaning: Yes, take a seat.
        - target: Počkejte prosím venku.
          meaning: Please wait outside.
    state-waiting-for-someone:
      intent: state_waiting_for_someone
      target: Na někoho čekám.
      english: I’m waiting for someone.
      responses:
        - target: Dobře.
          meaning: All right.
        - target: Tak přijdu později.
          meaning: I’ll come back later, then.
    state-returning-shortly:
      intent: state_returning_shortly
      target: Hned se vrátím.
      english: I’ll be right back.
      responses:
        - target: Dobře, počkám.
          meaning: All right, I’ll wait.
        - target: Věci si vezměte s sebou.
          meaning: Take your things with you.
    state-in-hurry:
      intent: state_in_hurry
      target: Spěchám.
      english: I’m in a hurry.
      responses:
        - target: Hned to bude.
          meaning: It won’t be a moment.
        - target: Rychleji to bohužel nejde.
          meaning: I’m afraid it can’t be done any faster.
    ask-more-time:
      intent: ask_more_time
      target: Potřebuji ještě trochu času.
      english: I need a little more time.
      responses:
        - target: Nespěchejte.
          meaning: Take your time.
        - target: Ale jen chvilku.
          meaning: Only a moment, though.
    need-to-sit-down:
      intent: need_to_sit_down
      target: Potřebuji si sednout.
      english: I need to sit down.
      responses:
        - target: Posaďte se tady.
          meaning: Sit here.
        - target: Hned přinesu židli.
          meaning: I’ll bring a chair right away.
  Problems:
    report-not-working:
      intent: report_not_working
      target: Tohle nefunguje.
      english: This isn’t working.
      responses:
        - target: Moment, podívám se.
          meaning: One moment, I’ll check.
        - target: Je to mimo provoz.
          meaning: It’s out of order.
    claim-belonging:
      intent: claim_belonging
      target: Promiňte, to je moje.
      english: Excuse me, that’s mine.
      responses:
        - target: Promiňte, omlouvám se.
          meaning: Oh, I’m sorry.
        - target: Ne, tohle je moje.
          meaning: No, this one’s mine.
    ask-manager:
      intent: ask_manager
      target: Můžu mluvit s vedoucím?
      english: Could I speak to the manager?
      responses:
        - target: Hned ho zavolám.
          meaning: I’ll call him right away.
        - target: Dnes tu není.
          meaning: He isn’t in today.
    apologise-for-rule-breach:
      intent: apologise_for_rule_breach
      target: Promiňte, to jsem nevěděl.
      feminineForm: Promiňte, to jsem nevěděla.
      english: Sorry, I didn’t know.
      responses:
        - target: Nic se nestalo.
          meaning: No harm done.
        - target: Příště si dejte pozor.
          meaning: Be careful next time.
    report-accidental-damage:
      intent: report_accidental_damage
      target: Omlouvám se, omylem jsem to rozbil.
      feminineForm: Omlouvám se, omylem jsem to rozbila.
      english: I’m sorry, I broke this by accident.
      responses:
        - target: To se stane.
          meaning: These things happen.
        - target: Budete to muset zaplatit.
          meaning: You’ll have to pay for it.
    refuse-photograph:
      intent: refuse_photograph
      target: Nefoťte mě, prosím.
      english: Please don’t photograph me.
      responses:
        - target: Promiňte, omlouvám se.
          meaning: Oh, I’m sorry.
        - target: Hned to smažu.
          meaning: I’ll delete it right away.
