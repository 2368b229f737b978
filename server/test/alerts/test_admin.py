import pytest
from django.contrib.auth.models import Permission
from django.urls import reverse

from accounts.models import Maintainer
from alerts.models import CoachChangeAlert, Publication
from test.alerts.factories import AlertFactory
from test.directory.factories import StaffMemberFactory

pytestmark = pytest.mark.django_db


def get_list_url():
    return reverse("admin:alerts_coachchangealert_changelist")


def get_change_url(alert):
    return reverse("admin:alerts_coachchangealert_change", args=[alert.pk])


def publish_selected(client, *alerts):
    data = {"action": "publish_selected", "_selected_action": [alert.pk for alert in alerts]}
    return client.post(get_list_url(), data, follow=True)


def submit_form(client, alert, **fields):
    data = {"program": alert.program_id, "title": alert.title, "message": alert.message, **fields}
    return client.post(get_change_url(alert), data)


def count_published_alerts():
    return CoachChangeAlert.objects.exclude(published_at=None).count()


def test_list_starts_with_unpublished_alerts(admin_client, alert):
    published = AlertFactory(is_published=True)

    assert list(admin_client.get(get_list_url()).context["cl"].result_list) == [alert, published]


@pytest.mark.parametrize("query", [{"status": "unpublished"}, {"q": "angelo"}])
def test_list_can_be_narrowed(admin_client, alert, query):
    AlertFactory(is_published=True)

    assert list(admin_client.get(get_list_url(), query).context["cl"].result_list) == [alert]


def test_action_publishes_only_selected_alerts(admin_client):
    first, second, _ = AlertFactory.create_batch(3)

    publish_selected(admin_client, first, second)

    assert count_published_alerts() == 2


def test_action_reports_alert_that_is_already_published(admin_client):
    assert "Already published" in publish_selected(admin_client, AlertFactory(is_published=True)).text


def test_viewer_cannot_publish(client, alert):
    viewer = Maintainer.objects.create(username="viewer", is_staff=True)
    viewer.user_permissions.add(Permission.objects.get(codename="view_coachchangealert"))
    client.force_login(viewer)

    publish_selected(client, alert)

    assert count_published_alerts() == 0


def test_save_does_not_publish(admin_client, alert):
    submit_form(admin_client, alert, _save="Save")

    assert count_published_alerts() == 0


def test_save_and_publish_queues_edited_text(admin_client, alert):
    submit_form(admin_client, alert, message="Sam Sample starts in June.", _publish="Save and publish")

    assert Publication.objects.get().body == "New head coach. Sam Sample starts in June."


@pytest.mark.parametrize("is_published", [False, True])
def test_publish_button_is_only_on_unpublished_alert(admin_client, is_published):
    response = admin_client.get(get_change_url(AlertFactory(is_published=is_published)))

    assert ("Save and publish" in response.text) is not is_published


def test_coach_of_another_program_is_refused(admin_client, alert):
    response = submit_form(admin_client, alert, new_staff=StaffMemberFactory().pk)

    assert "not of this program" in response.text
