<section>
  <h2>Push notifications</h2>
  <ul>
    {% for message in environment.push_sender.list_messages()[-10:] | reverse %}
    <li><strong>{{ message.title }}</strong> {{ message.body }}</li>
    {% else %}
    <li>None yet. The app registers for them after its first payment.</li>
    {% endfor %}
  </ul>
</section>
