<resources>
    <string name="app_name">Earshot</string>
    <string name="widget_name">Phrase</string>
    <string name="widget_description">A new phrase every 3 hours. Tap it to listen and see the replies.</string>
    <string name="widget_empty_message">Load a language to start</string>
    <string name="widget_sample_target">Merci beaucoup</string>
    <string name="widget_sample_pronunciation">mehr-SEE boh-KOO</string>
    <string name="widget_sample_english">Thank you very much</string>
</resources>
